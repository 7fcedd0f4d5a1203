import { MEGABYTE } from "./uploads.js";

export const MAX_IMPORT_BYTES = 20 * MEGABYTE;

/** Formats `amount`, in major units of a file's `currency`, which is null if the file names none. */
export const formatSpend = (amount, currency) =>
    amount.toLocaleString(
        "en-US",
        currency ? { style: "currency", currency } : { minimumFractionDigits: 2 },
    );
