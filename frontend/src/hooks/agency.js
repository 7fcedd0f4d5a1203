import { formatCentsAsDecimal } from "@cuebrief/domain/money";
import { businessDetailsSchema, packageFormSchema } from "@cuebrief/domain/schemas/agency";
import { api } from "../api/client";
import { useApiForm } from "./useApiForm";
import { useApiMutation } from "./useApiMutation";
import { useApiQuery, usePagedQuery } from "./useApiQuery";

const PACKAGES_PATH = "/admin/packages";

export const useBusinessDetails = () => useApiQuery("/business");

export const useBusinessForm = (details, onSuccess) =>
    useApiForm({
        schema: businessDetailsSchema,
        defaultValues: details,
        sendRequest: (fields) => api.put("/admin/business", fields),
        onSuccess,
    });

export const useActivePackages = () => useApiQuery("/packages");

export const usePackages = (params) => usePagedQuery(PACKAGES_PATH, { params });

/** Edits `adPackage`. Given only a `destination`, it creates a package. */
export const usePackageForm = (adPackage, onSuccess) => {
    const { id, destination, name = "", ad_budget_cents, min_days = "", max_days = "" } = adPackage;

    return useApiForm({
        schema: packageFormSchema,
        defaultValues: {
            destination,
            name,
            ad_budget_cents: id ? formatCentsAsDecimal(ad_budget_cents) : "",
            min_days: String(min_days),
            max_days: String(max_days),
        },
        sendRequest: (fields) =>
            id ? api.put(`${PACKAGES_PATH}/${id}`, fields) : api.post(PACKAGES_PATH, fields),
        onSuccess,
    });
};

export const useRetirePackage = (id) =>
    useApiMutation(() => api.post(`${PACKAGES_PATH}/${id}/retire`));

export const useRestorePackage = (id) =>
    useApiMutation(() => api.post(`${PACKAGES_PATH}/${id}/restore`));
