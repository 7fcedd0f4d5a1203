import { formatNumber } from "@cuebrief/domain/numbers";
import { ValidationError } from "../../../errors.js";
import { readText } from "./cells.js";

const MAX_QUOTED_LENGTH = 40;

export class FileError extends ValidationError {
    constructor(message) {
        super({ file: message });
    }
}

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
