export const listUnpaidCampaignIds = (db, userId) =>
    db("campaigns").where({ user_id: userId, status: "awaiting_payment" }).pluck("id");

export const hasPaidCampaign = async (db, userId) => {
    const campaign = await db("campaigns")
        .where({ user_id: userId })
        .whereNotIn("status", ["awaiting_payment", "cancelled"])
        .first("id");
    return Boolean(campaign);
};
