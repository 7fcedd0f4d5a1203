import { UNPAID_STATUSES } from "@cuebrief/domain/statuses";

export const listUnpaidCampaignIds = (db, userId) =>
    db("campaigns").where({ user_id: userId, status: "awaiting_payment" }).pluck("id");

export const hasPaidCampaign = async (db, userId) => {
    const campaign = await db("campaigns")
        .where({ user_id: userId })
        .whereNotIn("status", UNPAID_STATUSES)
        .first("id");
    return Boolean(campaign);
};

/** Takes lockCampaign's lock on each of the user's campaigns. Returns their ids. */
export const lockOwnedCampaigns = (trx, userId) =>
    trx("campaigns").where({ user_id: userId }).orderBy("id").forNoKeyUpdate().pluck("id");

export const listOwnedReportIds = (db, userId) =>
    db("reports")
        .join("campaigns", "campaigns.id", "campaign_id")
        .where({ user_id: userId })
        .pluck("reports.id");
