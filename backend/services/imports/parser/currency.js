import { isBlank, memoizeByCell } from "./cells.js";
import { CellError } from "./fileErrors.js";

const CURRENCY_CODES = new Set(Intl.supportedValuesOf("currency"));

/** Returns the ISO 4217 code in `cell`, or null. */
export const parseCurrencyCode = (cell) => {
    const code = String(cell).normalize("NFKC").toUpperCase();
    return CURRENCY_CODES.has(code) ? code : null;
};

/** Returns the one currency of `rows`, or null if the file names none. */
export const readCurrency = (rows, { spend, currency: column }) => {
    let fileCurrency = spend?.currency ?? null;
    if (!column) return fileCurrency;

    const parseCode = memoizeByCell(parseCurrencyCode);
    for (const row of rows.filter(({ cells }) => !isBlank(cells[column.index]))) {
        const code = parseCode(row.cells[column.index]);
        if (!code) throw new CellError(row, column, "isn't a currency code such as USD.");
        fileCurrency ??= code;
        if (code !== fileCurrency) {
            const problem = `differs from the file's ${fileCurrency}. Export one currency at a time.`;
            throw new CellError(row, column, problem);
        }
    }
    return fileCurrency;
};
