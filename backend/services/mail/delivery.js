import { findBusinessDetails } from "../../models/businessDetails.js";
import { findUser } from "../../models/users.js";
import { renderHtml, renderText } from "./template.js";

// RFC 3463's codes for a bad mailbox, host or syntax. Other 5xx replies can mean a wrong SMTP_URL.
const UNKNOWN_RECIPIENT_REPLY = /^5\d\d[ -]5\.1\.[1-3]\b/;

/**
 * Sends one mail as text and HTML. A request enqueues a job that calls it, so a failure is retried.
 * `mail` is `{ subject, paragraphs, code?, link?: { label, path }, footnote?, attachments? }`.
 */
export const sendMail = async ({ db, mailer, settings }, address, mail) => {
    const business = await findBusinessDetails(db);
    const link = mail.link && { ...mail.link, url: settings.PUBLIC_URL + mail.link.path };
    const content = { ...mail, link, business };
    await mailer.sendMail({
        from: { name: business.name, address: settings.MAIL_FROM },
        replyTo: business.support_email,
        to: address,
        subject: mail.subject,
        text: renderText(content),
        html: renderHtml(content),
        attachments: mail.attachments,
    });
};

/**
 * Sends `mail` to a user whose address is confirmed. A mail about money sets `isEssential`, which
 * sends it even when the user has turned optional notices off.
 */
export const sendNotice = async (context, userId, { isEssential = false, ...mail }) => {
    const user = await findUser(context.db, userId);
    const isReachable = user.email && user.email_confirmed_at && !user.deactivated_at;
    if (isReachable && (isEssential || user.notices_enabled)) {
        const footnote = isEssential ? undefined : "You can turn these updates off in Account.";
        await sendMail(context, user.email, { footnote, ...mail });
    }
};

/** Tells whether SMTP refused a mail because its recipient's address does not exist. */
export const isUnknownRecipient = ({ command, response }) =>
    command === "RCPT TO" && UNKNOWN_RECIPIENT_REPLY.test(response);
