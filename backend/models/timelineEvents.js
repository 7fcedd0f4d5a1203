import { selectPage } from "./paging.js";

const OLDEST_FIRST = { direction: "asc", columns: { sequence_number: "bigint" } };

/** Returns the existing event if `fields.id` is already in use. */
export const insertTimelineEvent = async (db, fields) => {
    const [event] = await db("timeline_events").insert(fields, "*").onConflict("id").merge(["id"]);
    return event;
};

export const listTimelineEvents = (db, campaignId, page) => {
    const query = db("timeline_events")
        .leftJoin("users", "users.id", "author_id")
        .where({ campaign_id: campaignId })
        .select("timeline_events.*", "users.display_name as author_name");
    return selectPage(query, OLDEST_FIRST, page);
};
