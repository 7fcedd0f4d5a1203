import { usePagedQuery } from "./useApiQuery";

const NEVER_PAID_STATUSES = ["awaiting_payment", "cancelled"];

export const useRequests = (campaign) =>
    usePagedQuery(`/campaigns/${campaign.id}/requests`, {
        enabled: !NEVER_PAID_STATUSES.includes(campaign.status),
        isPolling: true,
    });

/** Returns the link that replaces the brief's after an accepted change, or undefined. */
export const useReplacementLink = (campaign) =>
    useRequests(campaign).data?.find((request) => request.is_link_in_use)?.content_url;
