import { isBlank } from "./cells.js";
import { CellError } from "./fileErrors.js";

const MAX_VALUE = 1e12;
const INTEGER_PATTERN = /^\d{1,12}$/;
const UNIT = String.raw`(?:[A-Z]{0,2}\p{Sc}|[A-Z]{3}|Rp|kr|zł)`;
const UNIT_PATTERN = new RegExp(`^${UNIT} ?| ?${UNIT}$`, "gu");

// Groups of two digits are the Indian style: 1,23,456.
const PATTERNS_BY_DECIMAL_MARK = {
    ".": /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:\.(\d+))?(e[+-]?\d+)?$/i,
    ",": /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d+))?(e[+-]?\d+)?$/i,
};

/** Returns each valid `{ decimalMark, value }` for `cell`. "1.234" has two, unless `isCount`. */
const listInterpretations = (cell, isCount) => {
    const isValid = ({ value }) =>
        value >= 0 && value <= MAX_VALUE && (!isCount || Number.isInteger(value));
    if (typeof cell === "number") return [{ value: cell }].filter(isValid);

    const text = cell.normalize("NFKC").replace(UNIT_PATTERN, "");
    return Object.entries(PATTERNS_BY_DECIMAL_MARK)
        .map(([decimalMark, pattern]) => {
            const [, whole = "", fraction = "", exponent = ""] = pattern.exec(text) ?? [];
            const value = Number(`${whole.replace(/\D/g, "")}.${fraction}${exponent}`);
            return { decimalMark, value };
        })
        .filter(isValid);
};

/** Returns the decimal marks that the unambiguous cells of `columns` use. */
const collectDecimalMarks = (rows, columns) => {
    const decimalMarks = new Set();
    for (const { index, isCount } of columns) {
        for (const { cells } of rows.filter((row) => typeof row.cells[index] === "string")) {
            const interpretations = listInterpretations(cells[index].replace(/\s?%$/, ""), isCount);
            if (interpretations.length === 1) decimalMarks.add(interpretations[0].decimalMark);
        }
    }
    return [...decimalMarks];
};

/** Takes the evidence of the first of `columnSets` that has any. Null if none has, or it conflicts. */
const inferDecimalMark = (rows, columnSets) => {
    for (const columns of columnSets) {
        const decimalMarks = collectDecimalMarks(rows, columns);
        if (decimalMarks.length > 0) return decimalMarks.length === 1 ? decimalMarks[0] : null;
    }
    return null;
};

/**
 * Returns `readNumber(row)` for `column`, one of `figureColumns`, each `{ index, name, isCount }`.
 * An ambiguous cell follows its own column, then the other figures, then the rest of the file.
 */
export const createNumberReader = (column, { rows, figureColumns, columnCount }) => {
    const { index, isCount } = column;
    const allColumns = Array.from({ length: columnCount }, (_, position) => ({ index: position }));
    const similarColumns = figureColumns.filter((other) => other.isCount === isCount);
    let fileMark;

    const resolveAmbiguity = (row, interpretations) => {
        if (fileMark === undefined) {
            fileMark = inferDecimalMark(rows, [
                [column],
                similarColumns,
                figureColumns,
                allColumns,
            ]);
        }
        if (fileMark) return interpretations.find((item) => item.decimalMark === fileMark).value;

        const [decimal, grouped] = interpretations.map(({ value }) => value).sort((a, b) => a - b);
        // Nothing suggests that a count such as "12,000" has three decimal places.
        if (isCount) return grouped;
        const problem =
            `could mean ${grouped} or about ${decimal.toFixed(2)}. ` +
            "Format the column with two decimal places and save the file again.";
        throw new CellError(row, column, problem);
    };

    return (row) => {
        const cell = row.cells[index];
        if (INTEGER_PATTERN.test(cell)) return Number(cell);
        if (isBlank(cell)) return 0;

        const interpretations = listInterpretations(cell, isCount);
        const [first, second = first] = interpretations;
        if (!first) {
            const expected = isCount ? "a whole number" : "an amount";
            const problem = `isn't ${expected} from 0 to a trillion. Correct it, or download the report again.`;
            throw new CellError(row, column, problem);
        }
        return first.value === second.value ? first.value : resolveAmbiguity(row, interpretations);
    };
};
