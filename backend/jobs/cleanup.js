import { deleteExpiredSessions } from "../models/sessions.js";

export const deleteExpiredRecords = async ({ db }) => {
    await deleteExpiredSessions(db);
};
