import { MEGABYTE } from "@cuebrief/domain/uploads";

export const MAX_DATA_ROWS = 200_000;
/** Allows for title, header, total and blank rows. Reading stops here. */
export const MAX_SHEET_ROWS = MAX_DATA_ROWS + 10_000;
export const MAX_AD_CAMPAIGNS = 2_000;
export const MAX_WORKBOOK_CELLS = 20_000_000;
export const MAX_UNPACKED_BYTES = 150 * MEGABYTE;
