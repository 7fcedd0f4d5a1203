import { FileError } from "../../../errors.js";
import { FIGURE_FIELDS } from "./figureSums.js";
import { LimitError, RowError } from "./fileErrors.js";
import { MAX_DATA_ROWS, MAX_SHEET_ROWS } from "./limits.js";
import { createNumberReader } from "./numbers.js";
import { createTotalLabelTest, findUnlabelledTotals, isTotalLabel } from "./totalRows.js";

const isFilled = (cell = "") => cell !== "";

/** A note is a lone sentence, such as "No data available.", or a pair such as "Time zone, UTC". */
const isNote = (cells, figureColumns) => {
    const filledCells = cells.filter(isFilled);
    if (filledCells.length === 1 && !/\d/.test(filledCells[0])) return true;
    return filledCells.length <= 2 && !figureColumns.some(({ index }) => isFilled(cells[index]));
};

/** Refuses a row whose cells may have moved to other columns, or been cut off. */
const assertRowShapes = (rows, figureColumns, { columnCount }) => {
    for (const row of rows) {
        const { cells } = row;
        if (figureColumns.some(({ index, name }) => cells[index] === name)) {
            throw new RowError(row, "starts a second table. Import each report as its own file.");
        }
        if (cells.length < columnCount) {
            throw new RowError(row, "has fewer cells than the header. Download the report again.");
        }
        if (cells.findLastIndex(isFilled) >= columnCount) {
            const problem = "has more cells than the header. Name every column, and quote commas.";
            throw new RowError(row, problem);
        }
    }
};

/** Sets `figures` on each of `rows`. */
const readFigures = (rows, figureColumns, { columnCount }) => {
    for (const column of figureColumns) {
        // A blank count is zero, but the platforms always write spend.
        if (!column.isCount && rows.every(({ cells }) => !isFilled(cells[column.index]))) continue;
        const readNumber = createNumberReader(column, { rows, figureColumns, columnCount });
        for (const row of rows) {
            // A spreadsheet's "Total" label can sit in a figure's column.
            const isLabel = row.isTotal && isTotalLabel(row.cells[column.index]);
            row.figures[column.field] = isLabel ? 0 : readNumber(row);
        }
    }
};

/**
 * Reads the rows under `header` as `{ number, cells, figures, isTotal }`, where `number` is the
 * one that a spreadsheet shows. `noteRows` are those that have text but no figures.
 */
export const readRows = (sheet, header) => {
    if (sheet.length > MAX_SHEET_ROWS) throw new LimitError(MAX_DATA_ROWS, "rows");
    const figureColumns = FIGURE_FIELDS.filter((field) => header.columns[field]).map((field) => ({
        ...header.columns[field],
        field,
        isCount: field !== "spend",
    }));
    const isLabelledTotal = createTotalLabelTest(header);

    const rows = [];
    const noteRows = [];
    for (const [index, cells] of sheet.entries()) {
        if (index <= header.rowIndex || !cells.some(isFilled)) continue;
        const row = { number: index + 1, cells, figures: {}, isTotal: isLabelledTotal(cells) };
        if (isNote(cells, figureColumns)) noteRows.push(row);
        else rows.push(row);
    }

    const listDataRows = () => rows.filter((row) => !row.isTotal);
    assertRowShapes(listDataRows(), figureColumns, header);
    readFigures(rows, figureColumns, header);
    for (const row of findUnlabelledTotals(listDataRows(), header)) row.isTotal = true;

    const dataRows = listDataRows();
    if (dataRows.length > MAX_DATA_ROWS) throw new LimitError(MAX_DATA_ROWS, "rows");
    if (dataRows.length === 0) {
        throw new FileError(
            "That report is empty: it has no data rows. Check its dates and filters, and export it again.",
        );
    }
    return { rows, dataRows, totalRows: rows.filter((row) => row.isTotal), noteRows };
};
