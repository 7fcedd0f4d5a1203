import { api } from "../api/client";
import { useApiMutation } from "./useApiMutation";
import { useApiQuery, usePagedQuery } from "./useApiQuery";

const CONFIRMATION_POLL_INTERVAL_MS = 2_000;

export const useBillingProfile = () => useApiQuery("/billing");

export const usePayments = () => usePagedQuery("/payments");

export const useCampaignPayments = (campaignId) =>
    usePagedQuery("/payments", { params: { campaign_id: campaignId }, isPolling: true });

export const usePolledPayment = (id) =>
    useApiQuery(`/payments/${id}`, {
        refetchInterval: CONFIRMATION_POLL_INTERVAL_MS,
        meta: { isTransient: true },
    });

/** The mutation takes the campaign as shown, so that the server refuses any other total. */
export const useStartPayment = (options) =>
    useApiMutation(
        ({ id, total_cents }) =>
            api.post(`/campaigns/${id}/pay`, { expected_total_cents: total_cents }),
        options,
    );

export const useAbandonPayment = (id, options) =>
    useApiMutation(() => api.post(`/payments/${id}/abandon`), options);
