import { MAX_DISPLAY_NAME_LENGTH } from "@cuebrief/domain/schemas/auth";
import { HttpError } from "../errors.js";
import { findCredentials, findUser, insertUser } from "../models/users.js";
import { hashPassword, verifyPassword } from "./passwords.js";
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
            const message = "That email already has an account. Sign in, or reset your password.";
            throw new HttpError(409, message, { errors: { email: message } });
        }
        return { token: await startSession(trx, user.id), user };
    });
};

export const authenticateUser = async ({ db }, { email, password }) => {
    const credentials = await findCredentials(db, email);
    if (!(await verifyPassword(credentials?.password_hash, password))) {
        throw new HttpError(401, "That email and password don't match.");
    }
    const token = await startSession(db, credentials.id);
    return { token, user: await findUser(db, credentials.id) };
};
