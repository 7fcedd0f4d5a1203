import { api } from "../api/client";
import { useApiMutation } from "./useApiMutation";
import { useApiQuery, usePagedQuery } from "./useApiQuery";

export const useCampaigns = (params) => usePagedQuery("/campaigns", { params });

export const useCampaign = (id, options) => useApiQuery(`/campaigns/${id}`, options);

export const useTimeline = (id) => usePagedQuery(`/campaigns/${id}/timeline`, { isPolling: true });

export const useCancelCampaign = (id) => useApiMutation(() => api.post(`/campaigns/${id}/cancel`));
