import { hash, randomBytes } from "node:crypto";
import DataLoader from "dataloader";
import { addDays } from "date-fns/addDays";
import { deleteSession, insertSession, listSessionUsers } from "../models/sessions.js";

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

/**
 * Looks up the tokens of all requests in one event-loop turn with one query. Nothing is cached,
 * so a sign-out takes effect at once on every server.
 */
export const createSessionLoader = (db) =>
    new DataLoader(
        async (tokenHashes) => {
            const users = await listSessionUsers(db, tokenHashes);
            const usersByHash = new Map(users.map((user) => [user.token_hash, user]));
            return tokenHashes.map((tokenHash) => usersByHash.get(tokenHash));
        },
        { cache: false, batchScheduleFn: setImmediate },
    );

/** Returns `{ id, role, is_admin }`, or undefined if the session has ended. */
export const findUserByToken = ({ sessionLoader }, token) => sessionLoader.load(hashToken(token));

export const endSession = ({ db }, token) => deleteSession(db, hashToken(token));
