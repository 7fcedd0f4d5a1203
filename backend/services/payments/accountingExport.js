import { AMOUNT_LABELS, ENTRY_KIND_LABELS } from "@cuebrief/domain/accounting";
import { formatCentsAsDecimal } from "@cuebrief/domain/money";
import { formatReceiptNumber } from "@cuebrief/domain/payments";
import { createZonedFormatter } from "@cuebrief/domain/timeZones";
import { stringify } from "csv-stringify/sync";
import { listAccountingEntries } from "../../models/accountingEntries.js";

const BATCH_SIZE = 500;

// A spreadsheet that splits on semicolons would start a cell, and so a formula, in mid-text.
const SEMICOLON_BEFORE_FORMULA = /;(?=[\s"]*[=+\-@])/g;

const CSV_OPTIONS = {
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

/**
 * Yields the entries of `period` as chunks of CSV, oldest first. Each chunk is one query, so memory
 * stays flat and a slow download holds no database connection.
 */
export async function* generateAccountingCsv(db, period) {
    const options = { ...CSV_OPTIONS, columns: buildColumns(period.time_zone) };
    const formatInstant = createZonedFormatter(period.time_zone);
    const buildRecord = (entry) => ({
        ...entry,
        local_time: formatInstant(entry.occurred_at),
        kind_label: ENTRY_KIND_LABELS[entry.kind],
        receipt: formatReceiptNumber(entry.receipt_number),
    });

    // Excel reads a file as UTF-8 only if it has a byte order mark.
    yield stringify([], { ...options, bom: true, header: true });
    let cursor;
    do {
        const query = { ...period, cursor, limit: BATCH_SIZE };
        const { rows, nextCursor } = await listAccountingEntries(db, query, "asc");
        yield stringify(rows.map(buildRecord), options);
        cursor = nextCursor;
    } while (cursor);
}
