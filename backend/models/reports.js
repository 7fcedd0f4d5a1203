import { selectPage } from "./paging.js";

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
    "has_edited_figures",
    "platform",
    "spend_cents",
    "original_currency",
    "original_spend",
    "created_at",
    "published_at",
    "corrected_at",
    "correction_note",
].map((column) => `reports.${column}`);

const CAMPAIGN_OBJECT_SQL = `json_build_object(
    'id', campaigns.id, 'reference', reference, 'title', campaigns.title, 'goal', goal,
    'destination', destination, 'artist_name', artist_name, 'release_name', release_name,
    'status', campaigns.status
) as campaign`;

const LATEST_PERIOD_FIRST = {
    direction: "desc",
    columns: { period_end: "date", "reports.created_at": "timestamptz", "reports.id": "uuid" },
};

const NEWEST_FIRST = {
    direction: "desc",
    columns: { "reports.created_at": "timestamptz", "reports.id": "uuid" },
};

const selectReports = (db) =>
    db("reports")
        .join("campaigns", "campaigns.id", "campaign_id")
        .select(...SUMMARY_COLUMNS, "user_id", db.raw(CAMPAIGN_OBJECT_SQL));

const selectVisibleReports = (db, user) =>
    selectReports(db).where(user.role === "staff" ? {} : { "reports.status": "published" });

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

/** Returns the report with its breakdowns. A draft is found only for staff. */
export const findReport = (db, id, user) =>
    selectVisibleReports(db, user).where({ "reports.id": id }).first("by_day", "by_region");

/** Oldest first. */
export const listReportsByIds = (db, ids) =>
    selectReports(db).whereIn("reports.id", ids).orderBy("reports.created_at");

export const listCampaignReports = (db, campaignId, user, page) => {
    const query = selectVisibleReports(db, user).where({ campaign_id: campaignId });
    return selectPage(query, LATEST_PERIOD_FIRST, page);
};

export const listDraftReports = (db, page) =>
    selectPage(selectReports(db).where({ "reports.status": "draft" }), NEWEST_FIRST, page);

export const listPublishedReports = (db, campaignIds) =>
    db("reports")
        .whereIn("campaign_id", campaignIds)
        .where({ status: "published" })
        .select(SUMMARY_COLUMNS);

/** Returns the columns that an import compares with its file, newest report first. */
export const listReportsForImport = (db, campaignIds) =>
    db("reports")
        .whereIn("campaign_id", campaignIds)
        .select("id", "campaign_id", "title", "status", "source", "platform", "metrics")
        .select("period_start", "period_end", "spend_cents", "original_spend")
        .select("import_fingerprint", "created_at", "published_at")
        .select(db.raw("by_day <> '[]' as has_days, by_region <> '[]' as has_regions"))
        .orderBy("created_at", "desc");

export const listOwnedReportIds = (db, userId) =>
    db("reports")
        .join("campaigns", "campaigns.id", "campaign_id")
        .where({ user_id: userId })
        .pluck("reports.id");

export const updateReports = (db, ids, changes) =>
    db("reports").whereIn("id", ids).update(serializeFields(changes));

export const deleteReports = (db, ids) => db("reports").whereIn("id", ids).delete();
