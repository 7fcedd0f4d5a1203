import { MAX_PAGE_SIZE } from "@cuebrief/domain/schemas/fields";
import { reportFormSchema } from "@cuebrief/domain/schemas/reportForm";
import { reportNotesSchema } from "@cuebrief/domain/schemas/reports";
import { api } from "../api/client";
import { useApiForm } from "./useApiForm";
import { useApiMutation } from "./useApiMutation";
import { useApiQuery, usePagedQuery } from "./useApiQuery";
import { useIdempotentPost } from "./useIdempotentPost";

export const useBudget = (campaignId) =>
    useApiQuery(`/campaigns/${campaignId}/budget`, { isPolling: true });

export const useCampaignReports = (campaignId) =>
    usePagedQuery(`/campaigns/${campaignId}/reports`, { isPolling: true });

export const useReport = (id) => useApiQuery(`/reports/${id}`);

export const useReportDrafts = () =>
    usePagedQuery("/staff/report-drafts", { params: { limit: MAX_PAGE_SIZE } });

export const useOverview = () => useApiQuery("/overview");

export const useReleases = () => usePagedQuery("/overview/releases");

export const usePublishReports = (ids, options) =>
    useApiMutation(() => api.post("/staff/report-drafts/publish", { ids }), options);

export const useDeleteReports = (ids, options) =>
    useApiMutation(() => api.post("/staff/report-drafts/delete", { ids }), options);

/** Revises `report`, or without one creates a draft for `campaign`. */
export const useReportForm = ({ campaign, report, ...formOptions }) => {
    const createDraft = useIdempotentPost(`/staff/campaigns/${campaign.id}/reports`);
    const reviseReport = (values) =>
        api.put(`/staff/reports/${report.id}`, { ...values, expected_status: report.status });
    return useApiForm({
        schema: reportFormSchema,
        sendRequest: report ? reviseReport : createDraft,
        ...formOptions,
    });
};

export const useReportNotesForm = (report, onSuccess) =>
    useApiForm({
        schema: reportNotesSchema,
        defaultValues: { notes: report.notes },
        sendRequest: (values) => api.put(`/staff/reports/${report.id}/notes`, values),
        onSuccess,
    });
