import { CsvError, parse } from "csv-parse/sync";
import { RowError } from "./fileErrors.js";
import { findHeader, HEADER_SEARCH_ROWS } from "./header.js";
import { MAX_SHEET_ROWS } from "./limits.js";

const DELIMITERS = [",", "\t", ";", "|"];
const HEADER_SEARCH_BYTES = 64 * 1_024;

const parseCsv = (buffer, delimiter, options) =>
    parse(buffer, {
        bom: true,
        // Allows a space before a quoted cell. The trim options corrupt UTF-16 and swallow tabs.
        delimiter: [`${delimiter} `, delimiter],
        record_delimiter: ["\r\n", "\n", "\r"],
        relax_column_count: true,
        ...options,
    });

const parseTable = (buffer, delimiter, titleRecords) => {
    try {
        // Quotes are strict here: a stray one would otherwise merge rows without an error.
        return parseCsv(buffer, delimiter, {
            // csv-parse builds an Error for each row whose length differs from the first row's.
            from_line: (titleRecords.at(-1)?.info.lines ?? 0) + 1,
            to: MAX_SHEET_ROWS + 1,
        });
    } catch (error) {
        if (!(error instanceof CsvError)) throw error;
        throw new RowError(
            { number: titleRecords.length + error.records + 1 },
            "has a quotation mark out of place. Remove it, or download the report again.",
        );
    }
};

/**
 * Returns a list of one sheet, split by the delimiter that reveals a header, or an empty list.
 * Splitting by every delimiter at once would break decimal commas.
 */
export const readCsvSheets = (buffer) => {
    for (const delimiter of DELIMITERS) {
        const firstRecords = parseCsv(buffer.subarray(0, HEADER_SEARCH_BYTES), delimiter, {
            info: true,
            relax_quotes: true,
            skip_records_with_error: true,
            to: HEADER_SEARCH_ROWS,
        });
        const header = findHeader(firstRecords.map(({ record }) => record));
        if (!header) continue;

        const titleRecords = firstRecords.slice(0, header.rowIndex);
        const sheet = [
            ...titleRecords.map(({ record }) => record),
            ...parseTable(buffer, delimiter, titleRecords),
        ];
        return [sheet.map((cells) => cells.map((cell) => cell.trim()))];
    }
    return [];
};
