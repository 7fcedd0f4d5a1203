export const listRememberedMatches = (db, platform, keys) =>
    db("ad_campaign_matches").where({ platform }).whereIn("key", keys).select("key", "campaign_id");

export const upsertMatches = async (db, rows) => {
    if (rows.length === 0) return;
    await db("ad_campaign_matches").insert(rows).onConflict(["platform", "key"]).merge();
};
