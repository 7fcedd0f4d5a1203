import { useApiQuery, usePagedQuery } from "./useApiQuery";

export const useAccountingTotals = (params) => useApiQuery("/staff/accounting/totals", { params });

export const useAccountingEntries = (params) =>
    usePagedQuery("/staff/accounting/entries", { params });

export const usePaymentAlerts = () => usePagedQuery("/staff/accounting/alerts");
