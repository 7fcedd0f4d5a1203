import { ERASED_LINK } from "@cuebrief/domain/links";

// Every table or column that holds text about an account belongs in this file.

const ERASED_PROFILE = {
    email: null,
    password_hash: null,
    display_name: "Deleted account",
    email_confirmed_at: null,
    deletion_requested_at: null,
};

// Payments refer to the campaign, so its row stays, with values that satisfy its constraints.
const ERASED_BRIEF = {
    title: "Deleted campaign",
    content_url: ERASED_LINK,
    audience_notes: "",
    artist_name: "",
    release_name: "",
    ad_text: "",
    clip_urls: [],
    idempotency_key: null,
};

const USER_TABLES = ["sessions", "billing_profiles", "artwork"];

const CAMPAIGN_TABLES = [
    "conversations",
    "messages",
    "campaign_requests",
    "internal_notes",
    "report_totals",
    "reports",
    "ad_campaign_matches",
];

export const eraseProfile = (trx, userId) =>
    trx("users")
        .where({ id: userId })
        .update({ ...ERASED_PROFILE, deleted_at: trx.raw("coalesce(deleted_at, now())") });

/** The user's campaigns must be locked in `trx`. */
export const eraseContent = async (trx, userId) => {
    const campaignIds = trx("campaigns").where({ user_id: userId }).select("id");
    for (const table of USER_TABLES) await trx(table).where({ user_id: userId }).delete();
    for (const table of CAMPAIGN_TABLES) {
        await trx(table).whereIn("campaign_id", campaignIds).delete();
    }
    const selectEvents = () => trx("timeline_events").whereIn("campaign_id", campaignIds);
    await selectEvents().where({ kind: "note" }).delete();
    await selectEvents().update({ text: "" });
    await trx("campaigns").where({ user_id: userId }).update(ERASED_BRIEF);
};

export const listUserIdsDeletedSince = (db, startTime) =>
    db("users").where("deleted_at", ">=", startTime).pluck("id");
