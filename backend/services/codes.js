// A code is identified by `{ email, purpose }`. A new code replaces the earlier one.
import { randomInt } from "node:crypto";
import { CODE_LENGTH } from "@cuebrief/domain/schemas/auth";
import { add } from "date-fns/add";
import { formatDuration } from "date-fns/formatDuration";
import { ValidationError } from "../errors.js";
import { enqueueJob, removeJob } from "../models/jobs.js";
import { claimCodeAttempt, deleteCode, upsertCode } from "../models/mailedCodes.js";
import { buildCodeMail } from "./mail/codeMail.js";
import { sendMail } from "./mail/delivery.js";
import { hashPassword, verifyPassword } from "./passwords.js";

/** The purposes whose codes are revoked when an account leaves its address. */
export const ACCOUNT_CODE_PURPOSES = ["reset", "confirmation"];

const MAX_ATTEMPT_COUNT = 5;
const LIFETIMES = { reset: { minutes: 30 }, confirmation: { hours: 24 }, invitation: { days: 7 } };

const buildJobKey = ({ email, purpose }) => `code:${email}:${purpose}`;

const generateCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");

export const createInvalidCodeError = () =>
    new ValidationError({
        code: "That code is wrong or has expired. Use the newest email, or ask for a new code.",
    });

export const enqueueCodeMail = (trx, { email, purpose }) =>
    enqueueJob(
        trx,
        "sendCodeMail",
        { email, purpose },
        { jobKey: buildJobKey({ email, purpose }) },
    );

/** Generates, stores and mails a code. It exists in clear only here and in the mail. */
export const issueCode = async (context, { email, purpose }) => {
    const code = generateCode();
    await upsertCode(context.db, {
        email,
        purpose,
        // A fast hash of 8 digits could be reversed in seconds.
        code_hash: await hashPassword(code),
        remaining_attempts: MAX_ATTEMPT_COUNT,
        expires_at: add(new Date(), LIFETIMES[purpose]),
    });
    const lifetime = formatDuration(LIFETIMES[purpose]);
    await sendMail(context, email, buildCodeMail({ purpose, code, lifetime }));
};

/**
 * Returns the stored code for consumeCode, or throws a 422. Call it outside a transaction, because
 * a rollback would restore the attempt that it uses.
 */
export const verifyCode = async (db, { email, purpose, code }) => {
    const storedCode = await claimCodeAttempt(db, { email, purpose });
    if (!(await verifyPassword(storedCode?.code_hash, code))) throw createInvalidCodeError();
    return storedCode;
};

/** Deletes a verified code. Throws a 422 if it was used, replaced or revoked in the meantime. */
export const consumeCode = async (trx, storedCode) => {
    const rowCount = await deleteCode(trx, storedCode);
    if (rowCount === 0) throw createInvalidCodeError();
};

/** Deletes the codes of `email` for `purposes`, and any queued job that would mail another. */
export const revokeCodes = async (trx, email, purposes) => {
    for (const purpose of purposes) {
        await deleteCode(trx, { email, purpose });
        await removeJob(trx, buildJobKey({ email, purpose }));
    }
};
