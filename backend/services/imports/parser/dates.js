import { lightFormat } from "date-fns/lightFormat";
import { parse } from "date-fns/parse";

// Two-digit years resolve to the century around this date.
const REFERENCE_DATE = new Date(2050, 0, 1);
const MAX_DATE_LENGTH = 60;
const SERIAL_PATTERN = /^\d{5}$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_PATTERN = /[t ]\d{1,2}:\d{2}[\d:.]* ?(am|pm|z|utc|[+-]\d{2}:?\d{2})?$/;

const UNAMBIGUOUS_FORMATS = ["yyyy M d", "yyyyMMdd", "d MMMM yyyy", "d MMMM yy", "MMMM d yyyy"];

const FORMATS_BY_ORDER = {
    dayFirst: [...UNAMBIGUOUS_FORMATS, "d M yyyy", "d M yy"],
    monthFirst: [...UNAMBIGUOUS_FORMATS, "M d yyyy", "M d yy"],
};

export const DATE_ORDERS = Object.keys(FORMATS_BY_ORDER);

/** Reduces a date to words: "Mon, Sept. 1st, 2025 00:00" becomes "sep 1 2025". */
const normalizeDate = (text) =>
    text
        .normalize("NFKC")
        .toLowerCase()
        .replace(WEEKDAY_PATTERN, "")
        .replace(TIME_PATTERN, "")
        .replace(/(?<=\d)(st|nd|rd|th)|(?<=sep)t\b/g, "")
        .replace(/[\s,./-]+/g, " ")
        .trim();

// Spreadsheets count days from December 30, 1899.
const convertSerial = (serial) => new Date(1899, 11, 30 + serial);

const isInCentury = (date) => date.getFullYear() >= 2000 && date.getFullYear() <= 2099;

/** Returns `cell` as "YYYY-MM-DD", or null. `order`, one of DATE_ORDERS, decides 01/02/2027. */
export const parseDate = (cell, order) => {
    const text = normalizeDate(String(cell).slice(0, MAX_DATE_LENGTH));
    for (const format of FORMATS_BY_ORDER[order]) {
        const date = SERIAL_PATTERN.test(text)
            ? convertSerial(Number(text))
            : parse(text, format, REFERENCE_DATE);
        if (isInCentury(date)) return lightFormat(date, "yyyy-MM-dd");
    }
    return null;
};
