import { ValidationError } from "../errors.js";
import { selectPage } from "./paging.js";
import { buildContainsPattern } from "./search.js";

const BY_TITLE = { direction: "asc", columns: { lowercase_title: "text" } };

const rejectDuplicateTitle = (error) => {
    if (error.constraint !== "unique_reply_title") throw error;
    throw new ValidationError({ title: "Another saved reply has this title." });
};

export const insertSavedReply = async (db, fields) => {
    const [reply] = await db("saved_replies").insert(fields, "*").catch(rejectDuplicateTitle);
    return reply;
};

export const findSavedReply = (db, id) => db("saved_replies").where({ id }).first();

export const listSavedReplies = (db, { q, ...page }) => {
    const query = db("saved_replies");
    if (q) query.whereRaw("concat_ws(' ', title, body) ilike ?", [buildContainsPattern(q)]);
    return selectPage(query, BY_TITLE, page);
};

export const updateSavedReply = async (db, id, changes) => {
    const [reply] = await db("saved_replies")
        .where({ id })
        .update(changes, "*")
        .catch(rejectDuplicateTitle);
    return reply;
};

export const deleteSavedReply = (db, id) => db("saved_replies").where({ id }).delete();
