import { MAX_DISPLAY_NAME_LENGTH } from "@cuebrief/domain/schemas/auth";
import { HttpError } from "../errors.js";
import { insertUser, lockUser } from "../models/users.js";
import { consumeCode, createInvalidCodeError, enqueueCodeMail, verifyCode } from "./codes.js";
import {
    checkPassword,
    createEmailConflict,
    lockUserByCredentials,
    replaceCredentials,
} from "./credentials.js";
import { hashPassword } from "./passwords.js";
import { startSession } from "./sessions.js";

export const registerArtist = async ({ db }, { email, password, display_name }) => {
    const passwordHash = await hashPassword(password);
    return db.transaction(async (trx) => {
        const user = await insertUser(trx, {
            email,
            password_hash: passwordHash,
            display_name: display_name || email.split("@")[0].slice(0, MAX_DISPLAY_NAME_LENGTH),
        });
        if (!user) {
            throw createEmailConflict(
                "That email already has an account. Sign in, or reset your password.",
            );
        }
        await enqueueCodeMail(trx, { email, purpose: "confirmation" });
        return { token: await startSession(trx, user.id), user };
    });
};

export const authenticateUser = async ({ db }, { email, password, ip }) => {
    const credentials = await checkPassword(db, { email, password, ip });
    return db.transaction(async (trx) => {
        const user = credentials && (await lockUserByCredentials(trx, credentials));
        if (!user) throw new HttpError(401, "That email and password don't match.");
        return { token: await startSession(trx, user.id), user };
    });
};

export const resetPassword = async ({ db }, { email, code, password }) => {
    const storedCode = await verifyCode(db, { email, purpose: "reset", code });
    const passwordHash = await hashPassword(password);
    return db.transaction(async (trx) => {
        const user = await lockUser(trx, { email, deactivated_at: null });
        if (!user) throw createInvalidCodeError();
        await consumeCode(trx, storedCode);
        return replaceCredentials(trx, user, {
            password_hash: passwordHash,
            email_confirmed_at: user.email_confirmed_at ?? trx.fn.now(),
        });
    });
};
