import { pipeline } from "node:stream/promises";
import { AMOUNT_LABELS, ENTRY_KIND_LABELS } from "@cuebrief/domain/accounting";
import { formatCentsAsDecimal } from "@cuebrief/domain/money";
import { formatReceiptNumber } from "@cuebrief/domain/payments";
import { createZonedFormatter } from "@cuebrief/domain/timeZones";
import { stringify } from "csv-stringify";
import { listAccountingEntries } from "../models/accountingEntries.js";

const BATCH_SIZE = 500;

// A spreadsheet that splits on semicolons would start a cell, and so a formula, in mid-text.
const SEMICOLON_BEFORE_FORMULA = /;(?=[\s"]*[=+\-@])/g;

const CSV_OPTIONS = {
    // Excel reads a file as UTF-8 only if it has a byte order mark.
    bom: true,
    header: true,
    escape_formulas: true,
    cast: {
        string: (text) => text.replace(SEMICOLON_BEFORE_FORMULA, ";'"),
        // Every number is in cents. csv-stringify leaves a number's minus sign unescaped.
        number: formatCentsAsDecimal,
    },
};

const buildColumns = (timeZone) => ({
    local_time: `Date (${timeZone})`,
    kind_label: "Type",
    receipt: "Receipt",
    campaign_reference: "Campaign reference",
    campaign_title: "Campaign",
    "buyer.name": "Billing name",
    "buyer.country": "Country",
    "buyer.tax_id": "Tax ID",
    ...AMOUNT_LABELS,
    currency: "Currency",
    processor_id: "Stripe ID",
});

// Reads in batches, so memory stays flat and a slow download holds no database connection.
async function* generateRows(db, period) {
    const formatInstant = createZonedFormatter(period.time_zone);
    let cursor;
    do {
        const query = { ...period, cursor, limit: BATCH_SIZE };
        const { rows, nextCursor } = await listAccountingEntries(db, query, "asc");
        yield* rows.map((entry) => ({
            ...entry,
            local_time: formatInstant(entry.occurred_at),
            kind_label: ENTRY_KIND_LABELS[entry.kind],
            receipt: formatReceiptNumber(entry.receipt_number),
        }));
        cursor = nextCursor;
    } while (cursor);
}

/** Writes the entries of `period` to the stream `destination` as CSV, oldest first. */
export const writeAccountingCsv = (db, period, destination) =>
    pipeline(
        generateRows(db, period),
        stringify({ ...CSV_OPTIONS, columns: buildColumns(period.time_zone) }),
        destination,
    );
