import { defineStatement, runStatement } from "./statements.js";

const LIST_SESSION_USERS = defineStatement(
    "list_session_users",
    `select token_hash, users.id, role, is_admin from sessions join users on users.id = user_id
    where token_hash = any(:tokenHashes) and expires_at > now()
        and deactivated_at is null and deleted_at is null`,
);

export const insertSession = (db, fields) => db("sessions").insert(fields);

export const listSessionUsers = (db, tokenHashes) =>
    runStatement(db, LIST_SESSION_USERS, { tokenHashes });

export const deleteSession = (db, tokenHash) =>
    db("sessions").where({ token_hash: tokenHash }).delete();

export const deleteUserSessions = (db, userId) =>
    db("sessions").where({ user_id: userId }).delete();

export const deleteExpiredSessions = (db) =>
    db("sessions").where("expires_at", "<=", db.fn.now()).delete();
