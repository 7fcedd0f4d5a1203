import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

const DAY_FIELDS = { month: "short", day: "numeric" };
const DATE_FIELDS = { ...DAY_FIELDS, year: "numeric" };
const TIME_FIELDS = { hour: "numeric", minute: "2-digit" };

const dayFormat = new Intl.DateTimeFormat("en-US", DAY_FIELDS);
const dateFormat = new Intl.DateTimeFormat("en-US", DATE_FIELDS);
const timeFormat = new Intl.DateTimeFormat("en-US", TIME_FIELDS);

// parseISO reads "2027-03-01" as local midnight. `new Date` reads it as UTC, which shifts the day.
export const convertToDate = (value) =>
    typeof value === "string" ? parseISO(value) : new Date(value);

// Every `value` below is a calendar date ("YYYY-MM-DD"), an ISO timestamp, a Date or epoch ms.

export const formatDay = (value) => dayFormat.format(convertToDate(value));

export const formatDate = (value) => dateFormat.format(convertToDate(value));

export const formatTime = (value) => timeFormat.format(convertToDate(value));

export const formatDateTime = (value) => `${formatDate(value)}, ${formatTime(value)}`;

export const formatPeriod = (start, end) =>
    start === end ? formatDate(start) : `${formatDate(start)} – ${formatDate(end)}`;

/** Returns the local calendar date of `value` as "YYYY-MM-DD". */
export const formatIsoDate = (value) => formatISO(convertToDate(value), { representation: "date" });

export const getToday = () => formatIsoDate(Date.now());

export const addCalendarDays = (value, dayCount) =>
    formatIsoDate(addDays(convertToDate(value), dayCount));

export const countDaysBetween = (start, end) =>
    differenceInCalendarDays(convertToDate(end), convertToDate(start));

/** Formats a past timestamp as "today, 3:04 PM", "yesterday, 3:04 PM" or its date. */
export const formatRecentTime = (value, now = Date.now()) => {
    const dayName = ["today", "yesterday"][countDaysBetween(value, now)];
    return dayName ? `${dayName}, ${formatTime(value)}` : formatDate(value);
};
