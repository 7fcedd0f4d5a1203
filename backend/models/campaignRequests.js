import { selectPage } from "./paging.js";

const REQUEST_COLUMNS = [
    "id",
    "campaign_id",
    "kind",
    "text",
    "content_url",
    "is_link_in_use",
    "status",
    "decision_note",
    "decided_at",
    "created_at",
];

const NEWEST_FIRST = { direction: "desc", columns: { created_at: "timestamptz", id: "uuid" } };

export const insertRequest = async (db, fields) => {
    const [request] = await db("campaign_requests").insert(fields, REQUEST_COLUMNS);
    return request;
};

export const findRequest = (db, id) => db("campaign_requests").where({ id }).first(REQUEST_COLUMNS);

export const findRequestByIdempotencyKey = (db, campaignId, idempotencyKey) =>
    db("campaign_requests")
        .where({ campaign_id: campaignId, idempotency_key: idempotencyKey })
        .first(REQUEST_COLUMNS);

export const listRequests = (db, campaignId, page) => {
    const query = db("campaign_requests").where({ campaign_id: campaignId });
    return selectPage(query.select(REQUEST_COLUMNS), NEWEST_FIRST, page);
};

export const countOpenRequests = async (db, campaignId, kind) => {
    const [{ count }] = await db("campaign_requests")
        .where({ campaign_id: campaignId, kind, status: "open" })
        .count();
    return count;
};

export const updateRequest = async (db, id, changes) => {
    const [request] = await db("campaign_requests").where({ id }).update(changes, REQUEST_COLUMNS);
    return request;
};

export const clearLinkInUse = (db, campaignId) =>
    db("campaign_requests")
        .where({ campaign_id: campaignId, is_link_in_use: true })
        .update({ is_link_in_use: false });

export const closeOpenRequests = (db, campaignId) =>
    db("campaign_requests")
        .where({ campaign_id: campaignId, status: "open" })
        .update({ status: "closed", decided_at: db.fn.now() });
