const JSON_COLUMNS = ["metrics", "by_day", "by_region"];
// Keeps one statement under PostgreSQL's limit of 65,535 bound values.
const INSERT_BATCH_SIZE = 1_000;

// Everything but the breakdowns, which are large and are read one report at a time.
const SUMMARY_COLUMNS = [
    "id",
    "campaign_id",
    "title",
    "period_start",
    "period_end",
    "metrics",
    "notes",
    "status",
    "source",
    "platform",
    "spend_cents",
    "original_currency",
    "original_spend",
    "created_at",
    "published_at",
    "corrected_at",
].map((column) => `reports.${column}`);

// pg would send a JavaScript array as a PostgreSQL array, not as JSON.
const serializeFields = (fields) =>
    Object.fromEntries(
        Object.entries(fields).map(([column, value]) => [
            column,
            JSON_COLUMNS.includes(column) ? JSON.stringify(value) : value,
        ]),
    );

/**
 * Inserts `rows`, whose JSON columns are plain arrays. Returns the new reports; a row whose
 * import_fingerprint the campaign already has is skipped. Pass a transaction for all or none.
 */
export const insertReports = async (db, rows) => {
    const reports = [];
    for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
        const batch = rows.slice(index, index + INSERT_BATCH_SIZE).map(serializeFields);
        reports.push(...(await db("reports").insert(batch, SUMMARY_COLUMNS).onConflict().ignore()));
    }
    return reports;
};

export const listPublishedReports = (db, campaignIds) =>
    db("reports")
        .whereIn("campaign_id", campaignIds)
        .where({ status: "published" })
        .select(SUMMARY_COLUMNS);
