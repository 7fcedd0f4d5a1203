import { useApiQuery, usePagedQuery } from "./useApiQuery";

export const useQueue = (params) => usePagedQuery("/staff/queue", { params });

export const useQueueCounts = () => useApiQuery("/staff/queue/counts");

export const useStaffCampaign = (id) => useApiQuery(`/staff/campaigns/${id}`, { isPolling: true });

export const useAssignees = () => useApiQuery("/staff/assignees");

export const useInternalNotes = (campaignId) =>
    usePagedQuery(`/staff/campaigns/${campaignId}/internal-notes`, { isPolling: true });
