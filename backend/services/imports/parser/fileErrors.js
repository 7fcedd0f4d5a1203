import { formatNumber } from "@cuebrief/domain/numbers";
import { FileError } from "../../../errors.js";
import { readText } from "./cells.js";

const MAX_QUOTED_LENGTH = 40;

export class RowError extends FileError {
    /** `problem` completes "Row 12 …". */
    constructor(row, problem) {
        super(`Row ${formatNumber(row.number)} ${problem}`);
    }
}

export class CellError extends RowError {
    /** `problem` completes "Row 12 has "x" under Cost, which …". */
    constructor(row, column, problem) {
        const value = readText(row.cells[column.index], MAX_QUOTED_LENGTH);
        super(row, `has "${value}" under ${column.name}, which ${problem}`);
    }
}

export class LimitError extends FileError {
    constructor(limit, unit) {
        super(
            `That file has more than ${formatNumber(limit)} ${unit}. ` +
                "Export a shorter period or fewer campaigns.",
        );
    }
}
