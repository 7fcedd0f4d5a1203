import { formatCents } from "./money.js";
import { LIVE_STATUSES } from "./statuses.js";

const ADMIN_BLOCKER = { message: "Another admin has to remove this person's admin access first." };

const listCampaignBlockers = (campaign) => {
    const { id, title, reference, refund_owed_cents } = campaign;
    const messages = [
        LIVE_STATUSES.includes(campaign.status) && `${reference} is paid and not finished.`,
        campaign.has_open_payment && `${reference} has an open payment attempt.`,
        campaign.has_open_dispute && `${reference} has an open dispute.`,
        refund_owed_cents > 0 &&
            `${reference} is owed a refund of ${formatCents(refund_owed_cents)}.`,
        campaign.has_unexpected_charge && `${reference} has an unexpected charge to refund.`,
    ];
    return messages
        .filter(Boolean)
        .map((message) => ({ message, campaign_id: id, campaign_title: title }));
};

/** Returns each reason not to delete `user` yet, as `{ message, campaign_id?, campaign_title? }`. */
export const listDeletionBlockers = (user, campaigns) => [
    ...(user.is_admin ? [ADMIN_BLOCKER] : []),
    ...campaigns.filter(({ user_id }) => user_id === user.id).flatMap(listCampaignBlockers),
];
