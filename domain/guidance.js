import { countDaysBetween, getToday } from "./dates.js";
import { formatCents } from "./money.js";
import { formatCount } from "./numbers.js";

const MIN_NOTICE_DAYS = 3;
const MIN_DAILY_CENTS_PER_COUNTRY = 200;

export const COUNTRY_PRESETS = [
    { label: "US & Canada", codes: ["US", "CA"] },
    { label: "UK & Ireland", codes: ["GB", "IE"] },
    { label: "Western Europe", codes: ["DE", "FR", "NL", "BE", "AT", "CH", "ES", "IT"] },
    { label: "Latin America", codes: ["MX", "BR", "AR", "CO", "CL", "PE"] },
];

export const getDailyBudgetCents = (budgetCents, durationDays) =>
    Math.floor(budgetCents / durationDays);

/** Returns a warning if each country gets too little a day, else null. It never predicts results. */
export const describeThinBudget = ({ budgetCents, durationDays, countryCount }) => {
    if (countryCount === 0) return null;
    const shareCents = Math.floor(getDailyBudgetCents(budgetCents, durationDays) / countryCount);
    if (shareCents >= MIN_DAILY_CENTS_PER_COUNTRY) return null;
    return (
        `That's about ${formatCents(shareCents)} a day per country, and we suggest at least ` +
        `${formatCents(MIN_DAILY_CENTS_PER_COUNTRY)}. Try fewer countries, fewer days or a larger package.`
    );
};

/** `date` is "YYYY-MM-DD" or null. Only the artist's device knows the artist's `today`. */
export const isPastDate = (date, today = getToday()) => date !== null && date < today;

/** Returns a warning if `startDate` leaves the team too little notice, else null. */
export const describeShortNotice = (startDate, today = getToday()) => {
    if (startDate === null || isPastDate(startDate, today)) return null;
    if (countDaysBetween(today, startDate) >= MIN_NOTICE_DAYS) return null;
    return (
        `Allow ${formatCount(MIN_NOTICE_DAYS, "day")} after you pay for the team's review and the ` +
        "platform's approval. Your ads may start later than this date."
    );
};
