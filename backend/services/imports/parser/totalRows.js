import { findReferences } from "@cuebrief/domain/references";
import { isBlank } from "./cells.js";
import { exceedsBeyondRounding, getMagnitude, matchesSums, sumRowFigures } from "./figureSums.js";

const TOTAL_LABEL_PATTERN =
    /^((grand |sub)?totals?(\s?:.*| - .*| of [\d,. ]+ \w+| results)?|sum|results from \d.*)$/i;
const SUBTOTAL_PATTERN = /^all$/i;

export const isTotalLabel = (cell) =>
    TOTAL_LABEL_PATTERN.test(cell) && findReferences(cell).length === 0;

const listNameColumns = ({ columns, entityColumns }) =>
    [columns.campaign, columns.country, columns.region, ...entityColumns].filter(Boolean);

const listSegmentColumns = ({ columns, segmentColumns }) =>
    [columns.day, columns.country, columns.region, ...segmentColumns].filter(Boolean);

/** Returns `isLabelledTotal(cells)`. An ad or a keyword called "Total" still names its campaign. */
export const createTotalLabelTest = (header) => {
    const nameColumns = listNameColumns(header);
    const segmentColumns = listSegmentColumns(header);
    return (cells) =>
        segmentColumns.some(({ index }) => SUBTOTAL_PATTERN.test(cells[index])) ||
        (nameColumns.every(({ index }) => isBlank(cells[index]) || isTotalLabel(cells[index])) &&
            cells.some(isTotalLabel));
};

// With no column that labels rows, a total is the first row, spans the others and equals their sum.
const isTotalOfOthers = (firstRow, otherRows, { periodStart, periodEnd }) =>
    otherRows.length > 0 &&
    matchesSums(firstRow.figures, sumRowFigures(otherRows)) &&
    [periodStart, periodEnd]
        .filter(Boolean)
        .every(({ index }) =>
            otherRows.some(({ cells }) => cells[index] === firstRow.cells[index]),
        );

/**
 * Finds totals such as Meta's, which has figures but no label. A data row can lack a label too, so
 * a total must be as large as all the labelled rows or, right under the header, as each of them.
 */
export const findUnlabelledTotals = (rows, header) => {
    const labelColumns = [...listNameColumns(header), ...listSegmentColumns(header)];
    const isLabelled = ({ cells }) => labelColumns.some(({ index }) => !isBlank(cells[index]));
    const labelledRows = rows.filter(isLabelled);
    if (labelledRows.length === 0) {
        return isTotalOfOthers(rows[0], rows.slice(1), header.columns) ? [rows[0]] : [];
    }

    const sum = getMagnitude(sumRowFigures(labelledRows));
    const largest = labelledRows.reduce((max, row) => Math.max(max, getMagnitude(row.figures)), 0);
    const isTotal = (row) => {
        const minimum = row === rows[0] && header.platform === "meta" ? largest : sum;
        return !isLabelled(row) && !exceedsBeyondRounding(minimum, getMagnitude(row.figures));
    };
    // A total under the last labelled row can have smaller, partial totals around it.
    const footerIndex = rows.findLastIndex(isLabelled) + 1;
    const hasFooter = rows.slice(footerIndex).some(isTotal);
    return rows.filter((row, index) => (index >= footerIndex ? hasFooter : isTotal(row)));
};

/** Returns the reach of one row that covers exactly `activeRows`, or null. */
export const findTotalReach = (activeRows, totalRows, sums) => {
    if (activeRows.length <= 1) return activeRows[0]?.figures.reach || null;
    const summedReach = activeRows.reduce((sum, { figures }) => sum + figures.reach, 0);
    // A total added under the rows in a spreadsheet sums every column, reach included.
    const isSummed = (row) => row.number > activeRows[0].number && row.figures.reach >= summedReach;
    const totalRow = totalRows.find((row) => matchesSums(row.figures, sums) && !isSummed(row));
    return totalRow?.figures.reach || null;
};
