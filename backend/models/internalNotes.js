import { selectPage } from "./paging.js";

const NEWEST_FIRST = {
    direction: "desc",
    columns: { "internal_notes.created_at": "timestamptz", "internal_notes.id": "uuid" },
};

/** Returns the existing note if `fields.id` is already in use. */
export const insertInternalNote = async (db, fields) => {
    const [note] = await db("internal_notes").insert(fields, "*").onConflict("id").merge(["id"]);
    return note;
};

export const listInternalNotes = (db, campaignId, page) => {
    const query = db("internal_notes")
        .join("users", "users.id", "author_id")
        .where({ campaign_id: campaignId })
        .select("internal_notes.*", "users.display_name as author_name");
    return selectPage(query, NEWEST_FIRST, page);
};
