// The campaigns that an import can write to, and the reports that they already have.

export const listTargetCampaigns = (db, { ids, references }) =>
    db("campaigns")
        .whereRaw("id = any(?) or reference = any(?)", [ids, references])
        .select("id", "reference", "title", "destination", "status", "work_started")
        .select("ad_budget_cents");

/** Takes lockCampaign's lock on each campaign, in id order to avoid a deadlock. */
export const lockTargetCampaigns = (trx, ids) =>
    trx("campaigns").whereIn("id", ids).orderBy("id").forNoKeyUpdate().select("id");

export const listTargetReports = (db, campaignIds) =>
    db("reports")
        .whereIn("campaign_id", campaignIds)
        .select("id", "campaign_id", "title", "status", "source", "platform", "metrics")
        .select("period_start", "period_end", "spend_cents", "original_spend")
        .select("import_fingerprint", "created_at", "published_at")
        .select(db.raw("by_day <> '[]' as has_days, by_region <> '[]' as has_regions"))
        .orderBy("created_at", "desc");
