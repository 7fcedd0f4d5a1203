import { ConflictError, NotFoundError } from "../errors.js";
import { lockCampaign } from "../models/campaigns.js";
import { closeBurst, decrementUnreadCount } from "../models/conversations.js";
import { enqueueJob } from "../models/jobs.js";
import {
    findMessage,
    findMessageByIdempotencyKey,
    insertMessage,
    markMessagesRead,
} from "../models/messages.js";

const NOTICE_DELAY_SECONDS = 180;

/** Adds a message to a thread. A repeated `idempotencyKey` returns the message that it first added. */
export const sendMessage = ({ db }, conversation, { sender, body, idempotencyKey }) => {
    if (conversation.is_owner_deleted) {
        throw new ConflictError("This artist's account was deleted, so nobody would read this.");
    }
    const campaignId = conversation.campaign_id;
    const submission = { campaignId, sender, body, idempotencyKey };

    return db.transaction(async (trx) => {
        const inserted = await insertMessage(trx, submission);
        if (!inserted) return findMessageByIdempotencyKey(trx, submission);

        const { message, startsBurst } = inserted;
        if (startsBurst) {
            const readerRole = sender.role === "staff" ? "artist" : "staff";
            const burst = { campaignId, readerRole, burstStart: message.sequence_number };
            await enqueueJob(trx, "announceBurst", burst, { delaySeconds: NOTICE_DELAY_SECONDS });
        }
        return message;
    });
};

/** Marks `messageId` and every earlier message read. Returns the unread count that remains. */
export const markThreadRead = ({ db }, { campaignId, readerRole, messageId }) =>
    db.transaction(async (trx) => {
        await lockCampaign(trx, campaignId);
        const message = await findMessage(trx, campaignId, messageId);
        if (!message) throw new NotFoundError("message");

        const side = { campaignId, readerRole };
        const readCount = await markMessagesRead(trx, side, message.sequence_number);
        const unreadCount = await decrementUnreadCount(trx, side, readCount);
        // Reading cancels the artist's mail. Only a reply cancels the team's.
        if (readerRole === "artist" && unreadCount === 0) await closeBurst(trx, side);
        return unreadCount;
    });
