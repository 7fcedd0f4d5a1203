import { PAYMENT_ALERTS } from "@cuebrief/domain/accounting";
import { DESTINATIONS } from "@cuebrief/domain/destinations";
import { formatCents } from "@cuebrief/domain/money";
import { buildScreenPath } from "@cuebrief/domain/screenPaths";
import { findCampaign } from "../models/campaigns.js";
import { findPaymentDetails } from "../models/payments.js";
import { sendNotice } from "../services/mail/delivery.js";
import { renderReceipt } from "../services/payments/receiptPdf.js";

const buildCampaignLink = (screenName, campaignId) => ({
    label: "Open the campaign",
    path: buildScreenPath(screenName, campaignId),
});

export const sendReceiptNotice = async (context, { paymentId }) => {
    const payment = await findPaymentDetails(context.db, paymentId);
    const { fileName, content } = await renderReceipt(context.db, payment);
    await sendNotice(context, payment.user_id, {
        isEssential: true,
        subject: `Payment received: ${payment.campaign_title}`,
        paragraphs: [
            `We received your one-time payment of ${formatCents(payment.amount_cents)} for campaign ${payment.campaign_reference}. Your receipt is attached.`,
            "Advertising hasn't started yet. A person checks your brief next, and each step shows on the campaign's timeline.",
        ],
        link: buildCampaignLink("CampaignDetail", payment.campaign_id),
        attachments: [{ filename: fileName, content }],
    });
};

export const sendPaidCampaignNotice = async (context, { campaignId, userId }) => {
    const { title, reference, destination, total_cents } = await findCampaign(
        context.db,
        campaignId,
    );
    await sendNotice(context, userId, {
        subject: `New paid campaign: ${title}`,
        paragraphs: [
            `${DESTINATIONS[destination].label} campaign ${reference} is paid (${formatCents(total_cents)}) and waiting for review.`,
        ],
        link: buildCampaignLink("StaffCampaign", campaignId),
    });
};

export const sendPaymentAlert = async (context, { campaignId, userId, kind }) => {
    const campaign = await findCampaign(context.db, campaignId);
    const { title, instruction } = PAYMENT_ALERTS[kind];
    await sendNotice(context, userId, {
        isEssential: true,
        subject: `${title}: ${campaign.title}`,
        paragraphs: [`A payment for campaign ${campaign.reference} needs attention.`, instruction],
        link: { label: "Open Payments", path: buildScreenPath("StaffPayments") },
    });
};
