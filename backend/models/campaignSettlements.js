const SETTLEMENT_COLUMNS = `
    campaigns.id, campaigns.user_id, reference, title, campaigns.status, refund_owed_cents,
    bool_or(payments.is_open) as has_open_payment,
    bool_or(disputes.status = 'open') as has_open_dispute,
    bool_or(unexpected_charges.returned_cents < unexpected_charges.amount_cents)
        as has_unexpected_charge`;

/** Returns the campaigns of `userIds`, with the state of their payments, for listDeletionBlockers. */
export const listCampaignSettlements = (db, userIds) =>
    db("campaigns")
        .leftJoin("payments", "payments.campaign_id", "campaigns.id")
        .leftJoin("disputes", "disputes.payment_id", "payments.id")
        .leftJoin("unexpected_charges", "unexpected_charges.payment_id", "payments.id")
        .whereIn("campaigns.user_id", userIds)
        .groupBy("campaigns.id")
        .orderBy("campaigns.created_at")
        .select(db.raw(SETTLEMENT_COLUMNS));
