import { UNPAID_STATUSES } from "@cuebrief/domain/statuses";
import { usePagedQuery } from "./useApiQuery";

export const useRequests = (campaign) =>
    usePagedQuery(`/campaigns/${campaign?.id}/requests`, {
        enabled: Boolean(campaign) && !UNPAID_STATUSES.includes(campaign.status),
        isPolling: true,
    });

/** Returns the link that replaces the brief's after an accepted change, or undefined. */
export const useReplacementLink = (campaign) =>
    useRequests(campaign).data?.find((request) => request.is_link_in_use)?.content_url;
