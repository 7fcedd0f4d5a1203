import { ConflictError, ValidationError } from "../errors.js";
import { enqueueJob } from "../models/jobs.js";
import { findUser, lockUser, updateUser } from "../models/users.js";
import {
    ACCOUNT_CODE_PURPOSES,
    consumeCode,
    createInvalidCodeError,
    enqueueCodeMail,
    revokeCodes,
    verifyCode,
} from "./codes.js";
import {
    checkPassword,
    createEmailConflict,
    lockUserByCredentials,
    replaceCredentials,
} from "./credentials.js";
import { hashPassword } from "./passwords.js";

// Not a 401, which would sign the app out.
const createWrongPasswordError = () =>
    new ValidationError({ current_password: "That isn't your current password." });

const verifyCurrentPassword = async (db, userId, { current_password, ip }) => {
    const { email } = await findUser(db, userId);
    const credentials = await checkPassword(db, { email, password: current_password, ip });
    if (!credentials) throw createWrongPasswordError();
    return credentials;
};

const lockVerifiedUser = async (trx, credentials) => {
    const user = await lockUserByCredentials(trx, credentials);
    if (!user) throw createWrongPasswordError();
    return user;
};

const rethrowEmailConflict = (error) => {
    if (error.constraint !== "users_email_key") throw error;
    throw createEmailConflict("Another account already uses that email.");
};

/** Signs out every device and returns a new session, as `{ token, user }`. */
export const changePassword = async ({ db }, userId, { password, ...proof }) => {
    const credentials = await verifyCurrentPassword(db, userId, proof);
    const passwordHash = await hashPassword(password);
    return db.transaction(async (trx) => {
        const user = await lockVerifiedUser(trx, credentials);
        return replaceCredentials(trx, user, { password_hash: passwordHash });
    });
};

export const changeEmail = async ({ db }, userId, { email, ...proof }) => {
    const credentials = await verifyCurrentPassword(db, userId, proof);
    if (email === credentials.email) {
        throw new ValidationError({ email: "That's already your email." });
    }
    return db.transaction(async (trx) => {
        const user = await lockVerifiedUser(trx, credentials);
        const changes = { email, email_confirmed_at: null };
        const updatedUser = await updateUser(trx, userId, changes).catch(rethrowEmailConflict);
        await revokeCodes(trx, user.email, ACCOUNT_CODE_PURPOSES);
        await enqueueCodeMail(trx, { email, purpose: "confirmation" });
        if (user.email_confirmed_at) {
            // Deleting the account finds this job by userId.
            const payload = { userId, oldEmail: user.email, newEmail: email };
            await enqueueJob(trx, "sendEmailChangeAlert", payload);
        }
        return updatedUser;
    });
};

export const requestConfirmationCode = async ({ db }, userId) => {
    const { email, email_confirmed_at } = await findUser(db, userId);
    if (email_confirmed_at) throw new ConflictError("Your email is already confirmed.");
    await enqueueCodeMail(db, { email, purpose: "confirmation" });
};

export const confirmEmail = async ({ db }, userId, code) => {
    const { email } = await findUser(db, userId);
    const storedCode = await verifyCode(db, { email, purpose: "confirmation", code });
    return db.transaction(async (trx) => {
        if (!(await lockUser(trx, { id: userId, email }))) throw createInvalidCodeError();
        await consumeCode(trx, storedCode);
        return updateUser(trx, userId, { email_confirmed_at: trx.fn.now() });
    });
};
