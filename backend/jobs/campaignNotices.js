import { REQUEST_KIND_LABELS } from "@cuebrief/domain/requests";
import { buildScreenPath } from "@cuebrief/domain/screenPaths";
import { findRequest } from "../models/campaignRequests.js";
import { findCampaign } from "../models/campaigns.js";
import { findQueueEntry } from "../models/queue.js";
import { sendNotice } from "../services/mail/delivery.js";

const STATUS_MAILS = {
    in_review: {
        headline: "In review",
        summary: "The team is checking your brief. Advertising hasn't started yet.",
    },
    active: {
        headline: "Now active",
        summary: "Your ads are running. The team publishes reports as results come in.",
    },
    completed: { headline: "Completed", summary: "Your ads have ended." },
    rejected: {
        headline: "Rejected",
        summary: "The team couldn't run this campaign, so no ads ran.",
    },
    stopped: {
        headline: "Stopped at your request",
        summary: "The team accepted your request and stopped this campaign.",
    },
};

const notifyOwner = async (context, campaignId, { headline, paragraphs, isEssential }) => {
    const { user_id, title } = await findCampaign(context.db, campaignId);
    await sendNotice(context, user_id, {
        subject: `${headline}: ${title}`,
        paragraphs: paragraphs.filter(Boolean),
        link: {
            label: "Open the campaign",
            path: buildScreenPath("CampaignDetail", campaignId),
        },
        isEssential,
    });
};

const quoteNote = (note) => `The team's note:\n${note}`;

/** `outcome` is the new status, or "stopped". `refundText` is null unless a refund is owed. */
export const sendStatusNotice = (context, { campaignId, outcome, note, refundText }) => {
    const { headline, summary } = STATUS_MAILS[outcome];
    return notifyOwner(context, campaignId, {
        headline,
        paragraphs: [summary, quoteNote(note), refundText],
        isEssential: Boolean(refundText),
    });
};

export const sendRefundNotice = (context, { campaignId, hasFailed, text }) =>
    notifyOwner(context, campaignId, {
        headline: hasFailed ? "Refund failed" : "Refund sent",
        paragraphs: [text],
        isEssential: true,
    });

export const sendRefundChangeNotice = (context, { campaignId, note, refundText }) =>
    notifyOwner(context, campaignId, {
        headline: "Refund changed",
        paragraphs: [refundText, quoteNote(note)],
        isEssential: true,
    });

export const sendDecisionNotice = async (context, { requestId }) => {
    const request = await findRequest(context.db, requestId);
    // Deleting an account deletes its requests.
    if (!request) return;
    await notifyOwner(context, request.campaign_id, {
        headline: `${REQUEST_KIND_LABELS[request.kind]} ${request.status}`,
        paragraphs: [
            `You asked:\n${request.text}`,
            quoteNote(request.decision_note),
            request.is_link_in_use && `The link now in use:\n${request.content_url}`,
        ],
    });
};

export const sendRequestNotice = async (context, { requestId, userId }) => {
    const request = await findRequest(context.db, requestId);
    if (request?.status !== "open") return;
    const { id, title, reference, owner_name } = await findQueueEntry(
        context.db,
        request.campaign_id,
    );
    await sendNotice(context, userId, {
        subject: `${REQUEST_KIND_LABELS[request.kind]}: ${title} (${reference})`,
        paragraphs: [`${owner_name} asks:\n${request.text}`],
        link: { label: "Accept or decline", path: buildScreenPath("StaffCampaign", id) },
    });
};
