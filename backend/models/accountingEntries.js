import { AMOUNT_LABELS } from "@cuebrief/domain/accounting";
import { getPeriodBounds } from "@cuebrief/domain/timeZones";
import { selectPage } from "./paging.js";

const SORT_COLUMNS = { occurred_at: "timestamptz", "accounting_entries.id": "bigint" };

const selectEntriesInPeriod = (db, period) => {
    const { startTime, endTime } = getPeriodBounds(period);
    return db("accounting_entries")
        .where("occurred_at", ">=", startTime)
        .where("occurred_at", "<", endTime);
};

export const insertAccountingEntry = (db, fields) => db("accounting_entries").insert(fields);

export const sumAccountingEntries = (db, period) =>
    selectEntriesInPeriod(db, period).first(
        db.raw("count(*) filter (where kind = 'payment') as payment_count"),
        ...Object.keys(AMOUNT_LABELS).map((column) =>
            db.raw("coalesce(sum(??), 0) as ??", [column, column]),
        ),
    );

export const listAccountingEntries = (db, { cursor, limit, ...period }, direction = "desc") => {
    const query = selectEntriesInPeriod(db, period)
        .join("payments", "payments.id", "accounting_entries.payment_id")
        .join("campaigns", "campaigns.id", "payments.campaign_id")
        .join("receipts", "receipts.payment_id", "payments.id")
        .select(
            "accounting_entries.*",
            "payments.campaign_id",
            "payments.currency",
            "campaigns.title as campaign_title",
            "campaigns.reference as campaign_reference",
            "receipts.number as receipt_number",
            "receipts.buyer",
        );
    return selectPage(query, { direction, columns: SORT_COLUMNS }, { cursor, limit });
};
