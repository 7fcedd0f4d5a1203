import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useRef } from "react";
import { useSession } from "../context/SessionContext";
import { useToast } from "../context/ToastContext";

const WRITE_ERROR_MESSAGE = "We couldn't keep your draft on this device. Its storage may be full.";

/**
 * Unsent input that stays on the device for the signed-in account, also when its session expires.
 * Returns `[draft, saveDraft]`. `draft` is undefined while loading and null if there is none.
 * `saveDraft` takes a value, null to delete, or an updater, and still works after unmounting.
 * Once the session has ended an updater receives undefined, and returning that changes nothing.
 */
export const useDraft = (name) => {
    const { storage } = useSession();
    const queryClient = useQueryClient();
    const showToast = useToast();
    const hasWarnedRef = useRef(false);
    const key = `draft:${name}`;

    const { data: draft } = useQuery({
        queryKey: [key],
        queryFn: async () => JSON.parse(await storage.getItem(key)),
        networkMode: "always",
        staleTime: "static",
        meta: { isTransient: true },
    });

    const saveDraft = useCallback(
        async (valueOrUpdater) => {
            const value = queryClient.setQueryData([key], valueOrUpdater);
            if (value === undefined) return;
            try {
                await (value
                    ? storage.setItem(key, JSON.stringify(value))
                    : storage.removeItem(key));
            } catch {
                // The draft is still in memory, so the form can still be submitted.
                if (!hasWarnedRef.current) showToast(WRITE_ERROR_MESSAGE);
                hasWarnedRef.current = true;
            }
        },
        [queryClient, storage, key, showToast],
    );

    return [draft, saveDraft];
};
