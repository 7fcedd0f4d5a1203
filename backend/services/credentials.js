import { WRONG_PASSWORD_LIMITS } from "../config/rateLimits.js";
import { HttpError } from "../errors.js";
import { deleteUserSessions } from "../models/sessions.js";
import { findCredentials, lockUser, updateUser } from "../models/users.js";
import { revokeCodes } from "./codes.js";
import { verifyPassword } from "./passwords.js";
import { assertAttemptAllowed, countAttempt } from "./rateLimits.js";
import { startSession } from "./sessions.js";

export const createEmailConflict = (message) =>
    new HttpError(409, message, { errors: { email: message } });

/** Returns the credentials that `password` matches, or null. Only a mismatch uses an attempt. */
export const checkPassword = async (db, { email, password, ip }) => {
    const credentials = await findCredentials(db, email);
    const caller = { ip, email, passwordHash: credentials?.password_hash };
    await assertAttemptAllowed(db, WRONG_PASSWORD_LIMITS, caller);
    if (!(await verifyPassword(caller.passwordHash, password))) {
        await countAttempt(db, WRONG_PASSWORD_LIMITS, caller);
        return null;
    }
    // Concurrent guesses all pass the first check, so a match is checked against their count.
    await assertAttemptAllowed(db, WRONG_PASSWORD_LIMITS, caller);
    return credentials;
};

/** Returns undefined if a reset, change or deactivation has committed since checkPassword. */
export const lockUserByCredentials = (trx, credentials) =>
    lockUser(trx, { ...credentials, deactivated_at: null });

/**
 * Applies `changes`, which include password_hash, to a locked `user` and signs out every device.
 * Returns a new session, as `{ token, user }`.
 */
export const replaceCredentials = async (trx, user, changes) => {
    const updatedUser = await updateUser(trx, user.id, changes);
    await revokeCodes(trx, user.email, ["reset"]);
    await deleteUserSessions(trx, user.id);
    return { token: await startSession(trx, user.id), user: updatedUser };
};
