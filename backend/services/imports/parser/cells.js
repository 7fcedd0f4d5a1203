// A cell is a trimmed string, or a number from an XLSX file. A short row's last cells are undefined.

// The longest name that any of the ad platforms allows.
const MAX_TEXT_LENGTH = 512;
const BLANK_PATTERN = /^[-–—]{0,2}$/;

export const isBlank = (cell = "") => BLANK_PATTERN.test(cell);

/** Returns `cell` as one line of text that PostgreSQL can store, or "" if it is blank. */
export const readText = (cell, maxLength = MAX_TEXT_LENGTH) => {
    if (isBlank(cell)) return "";
    const text = String(cell).normalize().slice(0, maxLength).toWellFormed();
    return text.replace(/[\s\p{Cc}]+/gu, " ").trim();
};

/** Caches `convert(cell)`, because names and dates repeat on thousands of rows. */
export const memoizeByCell = (convert) => {
    const results = new Map();
    return (cell) => {
        if (!results.has(cell)) results.set(cell, convert(cell));
        return results.get(cell);
    };
};
