import { buildScreenPath } from "@cuebrief/domain/screenPaths";
import { findCredentials } from "../models/users.js";
import { issueCode } from "../services/codes.js";
import { sendMail, sendNotice } from "../services/mail/delivery.js";

export const sendCodeMail = async (context, { email, purpose }) => {
    // A reset is enqueued for any address, so that its response does not reveal which are known.
    if (purpose === "reset" && !(await findCredentials(context.db, email))) return;
    await issueCode(context, { email, purpose });
};

export const sendEmailChangeAlert = (context, { oldEmail, newEmail }) =>
    sendMail(context, oldEmail, {
        subject: "Your email address was changed",
        paragraphs: [
            `Your Cuebrief account now signs in with ${newEmail}. We won't write to this address again.`,
            "If you didn't make this change, reply to this email right away.",
        ],
    });

// It names nobody, because a sent mail cannot be erased with the account.
export const sendDeletionRequestNotice = (context, { userId }) =>
    sendNotice(context, userId, {
        subject: "New deletion request",
        paragraphs: [
            "Someone asked to delete their account. It stays until the team completes the request.",
        ],
        link: { label: "Open deletion requests", path: buildScreenPath("DeletionRequests") },
    });
