import { buildScreenPath } from "@cuebrief/domain/screenPaths";
import { lockCampaign } from "../models/campaigns.js";
import { closeBurst, findConversation } from "../models/conversations.js";
import { enqueueJobPerUser } from "../models/jobs.js";
import { listBurstMessages } from "../models/messages.js";
import { listResponders } from "../models/queue.js";
import { sendNotice } from "../services/mail/delivery.js";

const MAX_QUOTE_COUNT = 5;

const describeBurst = ({ campaign_title, reference, owner_name }, readerRole) =>
    readerRole === "artist"
        ? {
              subject: `The team wrote to you about “${campaign_title}”`,
              introduction: `This is waiting for you in the conversation for campaign ${reference}.`,
          }
        : {
              subject: `Needs a reply: “${campaign_title}” (${reference})`,
              introduction: `${owner_name} is waiting for a reply.`,
          };

/** Closes `burst` and enqueues its mail, unless a read or a reply has already closed it. */
export const announceBurst = ({ db }, burst) =>
    db.transaction(async (trx) => {
        const campaign = await lockCampaign(trx, burst.campaignId);
        const wasOpen = await closeBurst(trx, burst);
        if (!wasOpen) return;

        const recipients =
            burst.readerRole === "artist"
                ? [{ id: campaign.user_id }]
                : await listResponders(trx, campaign.id);
        await enqueueJobPerUser(trx, recipients, "sendBurstNotice", { burst });
    });

export const sendBurstNotice = async (context, { burst, userId }) => {
    const { campaignId, readerRole } = burst;
    // The extra row tells whether more messages follow the quoted ones.
    const messages = await listBurstMessages(context.db, burst, MAX_QUOTE_COUNT + 1);
    if (messages.length === 0) return;

    const conversation = await findConversation(context.db, campaignId, { role: readerRole });
    const { subject, introduction } = describeBurst(conversation, readerRole);
    const quotes = messages.map(({ sender_name, body }, index) =>
        index < MAX_QUOTE_COUNT ? `${sender_name}:\n“${body}”` : "More messages follow in the app.",
    );
    await sendNotice(context, userId, {
        subject,
        paragraphs: [introduction, ...quotes],
        link: { label: "Read and reply", path: buildScreenPath("Conversation", campaignId) },
    });
};
