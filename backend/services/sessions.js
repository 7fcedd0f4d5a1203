import { hash, randomBytes } from "node:crypto";
import { addDays } from "date-fns/addDays";
import { deleteSession, findSessionUser, insertSession } from "../models/sessions.js";

const SESSION_LIFETIME_DAYS = 30;

const hashToken = (token) => hash("sha256", token);

/** Returns the bearer token. Only its hash is stored. */
export const startSession = async (db, userId) => {
    const token = randomBytes(32).toString("base64url");
    await insertSession(db, {
        token_hash: hashToken(token),
        user_id: userId,
        expires_at: addDays(new Date(), SESSION_LIFETIME_DAYS),
    });
    return token;
};

/** Returns `{ id, role, is_admin }`, or undefined if the session has ended. */
export const findUserByToken = ({ db }, token) => findSessionUser(db, hashToken(token));

export const endSession = ({ db }, token) => deleteSession(db, hashToken(token));
