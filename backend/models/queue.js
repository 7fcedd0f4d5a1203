// Staff-only reads of campaigns. Nothing here may be sent to an artist.
import { LIVE_STATUSES } from "@cuebrief/domain/statuses";
import { selectPage } from "./paging.js";
import { buildStatusCondition, OPEN_REQUESTS, QUEUE_VIEWS } from "./queueViews.js";
import { buildContainsPattern } from "./search.js";
import { listActiveStaff } from "./users.js";

const FLAG_COLUMNS = Object.entries(QUEUE_VIEWS)
    .filter(([, { since }]) => since)
    .map(([id, { condition, since }]) => `case when ${condition} then ${since} end as ${id}_since`);

const ENTRY_COLUMNS = `
    campaigns.id, reference, title, artist_name, release_name, destination, campaigns.status,
    stopped_by_request, total_cents, refund_due_cents, refund_owed_cents, duration_days,
    preferred_start_date, started_at, status_changed_at, queue_rank, queue_position,
    owners.display_name as owner_name, owners.email as owner_email,
    assignees.id as assignee_id, assignees.display_name as assignee_name,
    exists (select from ${OPEN_REQUESTS} and kind = 'stop') as has_stop_request,
    ${FLAG_COLUMNS.join()}
`;

const QUEUE_ORDER = {
    direction: "asc",
    columns: { queue_rank: "bigint", queue_position: "bigint", id: "uuid" },
};

const getViewOrder = (view) =>
    QUEUE_VIEWS[view]?.since
        ? { direction: "asc", columns: { [`${view}_since`]: "timestamptz", id: "uuid" } }
        : QUEUE_ORDER;

const selectCampaigns = (db) =>
    db("campaigns").leftJoin("conversations", "conversations.campaign_id", "campaigns.id");

const selectEntries = (db) =>
    selectCampaigns(db)
        .join("users as owners", "owners.id", "campaigns.user_id")
        // A deactivated colleague's campaigns read as unassigned.
        .leftJoin("users as assignees", (join) =>
            join.on("assignees.id", "campaigns.assignee_id").onNull("assignees.deactivated_at"),
        )
        .select(db.raw(ENTRY_COLUMNS));

// The owners are read first, so that the planner knows whether few or many campaigns match.
const applySearch = async (db, query, text) => {
    const pattern = buildContainsPattern(text);
    const ownerIds = await db("users").whereRaw("search_text like lower(?)", [pattern]).pluck("id");
    query.whereRaw("(campaigns.search_text like lower(?) or campaigns.user_id = any(?))", [
        pattern,
        ownerIds,
    ]);
};

export const listQueueEntries = async (db, staffId, { status, view, q, ...page }) => {
    const query = selectEntries(db);
    if (status) query.whereRaw("queue_rank = get_queue_rank(?)", [status]);
    if (view) query.whereRaw(QUEUE_VIEWS[view].condition, { staffId });
    if (q) await applySearch(db, query, q);
    return selectPage(db.from(query.as("entries")), getViewOrder(view), page);
};

export const findQueueEntry = (db, campaignId) =>
    selectEntries(db).where("campaigns.id", campaignId).first();

/** Returns the number of campaigns in each view and each live status, keyed by its id. */
export const countQueueEntries = (db, staffId) => {
    const selectCount = (name, condition) =>
        selectCampaigns(db).whereRaw(condition, { staffId }).count().as(name);
    return db.first([
        ...Object.entries(QUEUE_VIEWS).map(([id, { condition }]) => selectCount(id, condition)),
        ...LIVE_STATUSES.map((status) => selectCount(status, buildStatusCondition(status))),
    ]);
};

/** Returns the assignee, or the whole team if the campaign has no assignee. */
export const listResponders = async (db, campaignId) => {
    const { assignee_id } = await findQueueEntry(db, campaignId);
    return listActiveStaff(db).where(assignee_id ? { id: assignee_id } : {});
};
