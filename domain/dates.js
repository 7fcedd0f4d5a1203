import { addDays } from "date-fns/addDays";
import { millisecondsInMinute } from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";

const DAY_FIELDS = { month: "short", day: "numeric" };
const DATE_FIELDS = { ...DAY_FIELDS, year: "numeric" };
const TIME_FIELDS = { hour: "numeric", minute: "2-digit" };

// parseISO reads "2027-03-01" as local midnight. `new Date` reads it as UTC, which shifts the day.
export const convertToDate = (value) =>
    typeof value === "string" ? parseISO(value) : new Date(value);

// A formatter keeps the time zone that it was created in, but a phone's zone can change while the
// app runs. So each one formats in UTC, and is given the time shifted by the current offset.
const createLocalFormatter = (fields) => {
    const formatter = new Intl.DateTimeFormat("en-US", { ...fields, timeZone: "UTC" });
    return (value) => {
        const date = convertToDate(value);
        return formatter.format(date.getTime() - date.getTimezoneOffset() * millisecondsInMinute);
    };
};

// Every `value` below is a calendar date ("YYYY-MM-DD"), an ISO timestamp, a Date or epoch ms.

export const formatDay = createLocalFormatter(DAY_FIELDS);

export const formatDate = createLocalFormatter(DATE_FIELDS);

export const formatTime = createLocalFormatter(TIME_FIELDS);

export const formatDateTime = (value) => `${formatDate(value)}, ${formatTime(value)}`;

export const formatPeriod = (start, end) =>
    start === end ? formatDate(start) : `${formatDate(start)} – ${formatDate(end)}`;

/** Returns the local calendar date of `value` as "YYYY-MM-DD". */
export const formatIsoDate = (value) => formatISO(convertToDate(value), { representation: "date" });

/** Returns the UTC calendar date of `timestamp`, so that a document reads the same on any server. */
export const getUtcDate = (timestamp) => new Date(timestamp).toISOString().slice(0, 10);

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
