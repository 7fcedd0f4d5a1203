import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { useSession } from "../context/SessionContext";

/**
 * Unsent input that stays on the device for the signed-in account, also when its session expires.
 * Returns `[draft, saveDraft]`. `draft` is undefined while loading and null if there is none.
 * `saveDraft` takes a value, null to delete, or an updater, and still works after unmounting.
 */
export const useDraft = (name) => {
    const { storage } = useSession();
    const queryClient = useQueryClient();
    const key = `draft:${name}`;

    const { data: draft } = useQuery({
        queryKey: [key],
        queryFn: async () => JSON.parse(await storage.getItem(key)),
        networkMode: "always",
        staleTime: "static",
        meta: { isTransient: true },
    });

    const saveDraft = useCallback(
        (valueOrUpdater) => {
            const value = queryClient.setQueryData([key], valueOrUpdater);
            return value ? storage.setItem(key, JSON.stringify(value)) : storage.removeItem(key);
        },
        [queryClient, storage, key],
    );

    return [draft, saveDraft];
};
