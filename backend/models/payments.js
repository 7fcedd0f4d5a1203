import { selectPage } from "./paging.js";

const DETAIL_COLUMNS = `
    payments.id, campaign_id, payments.user_id, provider_intent_id, amount_cents, payments.currency,
    payments.status, failure_reason, payments.refunded_cents, is_open, payments.created_at,
    succeeded_at, campaigns.title as campaign_title, campaigns.reference as campaign_reference,
    (select number from receipts where payment_id = payments.id) as receipt_number,
    (select coalesce(json_agg(refunds order by created_at, id), '[]') from refunds
        where payment_id = payments.id) as refunds,
    (select coalesce(json_agg(disputes order by created_at, id), '[]') from disputes
        where payment_id = payments.id) as disputes`;

const NEWEST_FIRST = {
    direction: "desc",
    columns: { "payments.created_at": "timestamptz", "payments.id": "uuid" },
};

/** Payments as the API returns them: with campaign, receipt number, refunds and disputes. */
const selectPaymentDetails = (db) =>
    db("payments").join("campaigns", "campaigns.id", "campaign_id").select(db.raw(DETAIL_COLUMNS));

export const findPaymentDetails = (db, id) =>
    selectPaymentDetails(db).where("payments.id", id).first();

export const listPaymentDetails = (db, ownerId, { campaign_id, ...page }) => {
    const query = selectPaymentDetails(db);
    if (ownerId) query.where("payments.user_id", ownerId);
    if (campaign_id) query.where({ campaign_id });
    return selectPage(query, NEWEST_FIRST, page);
};

export const findPayment = (db, id) => db("payments").where({ id }).first();

export const findPaymentByIntent = (db, intentId) =>
    db("payments").where({ provider_intent_id: intentId }).first();

export const findOpenPayment = (db, campaignId) =>
    db("payments").where({ campaign_id: campaignId, is_open: true }).first();

export const listOpenPaymentIds = (db, attemptedBefore) =>
    db("payments").where({ is_open: true }).where("attempted_at", "<", attemptedBefore).pluck("id");

export const insertPayment = async (db, fields) => {
    const [payment] = await db("payments").insert(fields, "*");
    return payment;
};

export const updatePayment = async (db, id, changes) => {
    const [payment] = await db("payments").where({ id }).update(changes, "*");
    return payment;
};

/** Updates the payment that matches `conditions` only while it is open. Returns true if it did. */
export const updateOpenPayment = async (db, conditions, changes) => {
    const rowCount = await db("payments")
        .where({ ...conditions, is_open: true })
        .update(changes);
    return rowCount > 0;
};

export const allocateSnapshotVersion = async (db) => {
    const { rows } = await db.raw("select nextval('payment_snapshot_versions') as version");
    return rows[0].version;
};
