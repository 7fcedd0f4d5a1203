import { formatNumber } from "@cuebrief/domain/numbers";
import { MEGABYTE } from "@cuebrief/domain/uploads";
import { FileError } from "./fileErrors.js";

export const MAX_DATA_ROWS = 200_000;
/** Allows for title, header, total and blank rows. Reading stops here. */
export const MAX_SHEET_ROWS = MAX_DATA_ROWS + 10_000;
export const MAX_AD_CAMPAIGNS = 2_000;
export const MAX_WORKBOOK_CELLS = 20_000_000;
export const MAX_UNPACKED_BYTES = 150 * MEGABYTE;

export class LimitError extends FileError {
    constructor(limit, unit) {
        super(
            `That file has more than ${formatNumber(limit)} ${unit}. ` +
                "Export a shorter period or fewer campaigns.",
        );
    }
}
