import { useApiQuery } from "./useApiQuery";

export const useBudget = (campaignId) =>
    useApiQuery(`/campaigns/${campaignId}/budget`, { isPolling: true });
