export const insertSession = (db, fields) => db("sessions").insert(fields);

export const findSessionUser = (db, tokenHash) =>
    db("sessions")
        .join("users", "users.id", "sessions.user_id")
        .where({ token_hash: tokenHash, deactivated_at: null, deleted_at: null })
        .where("expires_at", ">", db.fn.now())
        .first("users.id", "role", "is_admin");

export const deleteSession = (db, tokenHash) =>
    db("sessions").where({ token_hash: tokenHash }).delete();

export const deleteUserSessions = (db, userId) =>
    db("sessions").where({ user_id: userId }).delete();

export const deleteExpiredSessions = (db) =>
    db("sessions").where("expires_at", "<=", db.fn.now()).delete();
