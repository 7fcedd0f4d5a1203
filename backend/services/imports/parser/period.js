import { groupItems } from "../../grouping.js";
import { isBlank, memoizeByCell, readText } from "./cells.js";
import { DATE_ORDERS, parseDate } from "./dates.js";
import { CellError, RowError } from "./fileErrors.js";

const RANGE_PATTERN = /^(?:[a-z ]+[:,])* ?(.+?)(?: - | to | ?[–—~] ?)(.+)$/i;
const DATE_FIX = "Write dates like 2027-01-31, or import the file as it was downloaded.";

/** Finds a range such as "July 8, 2025 - July 31, 2025" above the header. Returns its two dates. */
const findTitleRange = (titleRows, readDate) =>
    titleRows
        .map((cells) => readText(cells.filter((cell) => cell !== "").join(", ")))
        .map((text) => RANGE_PATTERN.exec(text)?.slice(1).map(readDate) ?? [])
        .findLast(([start, end]) => start && end && start <= end);

/** Reads every date in one `order`. `error` is set if the file contradicts that order. */
const interpretDates = (order, { titleRows, rows, columns, dateColumns }) => {
    const readDate = memoizeByCell((cell) => parseDate(cell, order));
    const dates = new Set();
    for (const row of rows) {
        for (const column of dateColumns) {
            const cell = row.cells[column.index];
            const date = readDate(cell);
            if (date) dates.add(date);
            else if (!row.isTotal && !isBlank(cell)) {
                const problem = `isn't a date written like the others. ${DATE_FIX}`;
                return { errorRow: row, error: new CellError(row, column, problem) };
            }
        }
        const [start, end] = [columns.periodStart, columns.periodEnd].map(
            (column) => column && readDate(row.cells[column.index]),
        );
        if (start && end && start > end) {
            return {
                errorRow: row,
                error: new RowError(row, `ends before it starts. ${DATE_FIX}`),
            };
        }
    }
    const titleRange = findTitleRange(titleRows, readDate);
    // A row's own period is exact, whereas a title above such rows was typed by someone.
    const bounds = columns.periodStart ? [] : (titleRange ?? []);
    const sortedDates = [...dates, ...bounds].sort();
    const [start = null, end = null] = [sortedDates[0], sortedDates.at(-1)];
    return { readDate, start, end, fitsTitle: start === titleRange?.[0] && end === titleRange[1] };
};

const assertSameDates = (first, second, { rows, dateColumns }) => {
    for (const row of rows) {
        const column = dateColumns.find(
            ({ index }) => first.readDate(row.cells[index]) !== second.readDate(row.cells[index]),
        );
        if (column) {
            throw new CellError(row, column, `could be day first or month first. ${DATE_FIX}`);
        }
    }
};

/**
 * Decides the order of day and month from all of the file's dates. Returns `readDate(cell)`, and
 * the `start` and `end` that the file covers, which are null if it does not say.
 */
export const readPeriod = (titleRows, rows, columns) => {
    const dateColumns = [columns.day, columns.periodStart, columns.periodEnd].filter(Boolean);
    // Thousands of rows share their dates, so the first of each kind stands for the rest.
    const groups = groupItems(rows, ({ cells, isTotal }) =>
        dateColumns.reduce((key, { index }) => `${key}\n${cells[index]}`, isTotal),
    );
    const distinctRows = Array.from(groups.values(), ([row]) => row);
    const table = { titleRows, rows: distinctRows, columns, dateColumns };
    const interpretations = DATE_ORDERS.map((order) => interpretDates(order, table));

    const valid = interpretations.filter(({ error }) => !error);
    if (valid.length === 0) {
        // The order that held for more rows is the likelier one, so its error names the odd row.
        throw interpretations.sort((a, b) => b.errorRow.number - a.errorRow.number)[0].error;
    }
    const fitting = valid.filter(({ fitsTitle }) => fitsTitle);
    const [first, second = first] = fitting.length > 0 ? fitting : valid;
    assertSameDates(first, second, table);

    // Only the title can still differ. Staff then enter the period, as for a file without one.
    const isSamePeriod = first.start === second.start && first.end === second.end;
    const hasOneBound = !columns.day && Boolean(columns.periodStart) !== Boolean(columns.periodEnd);
    return isSamePeriod && !hasOneBound ? first : { ...first, start: null, end: null };
};
