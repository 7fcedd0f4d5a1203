import { useMutation, useQueryClient } from "@tanstack/react-query";

/**
 * Runs a write. After a success or a conflict every query is marked stale, so the visible screen
 * reloads at once and the others on return. `options` are useMutation's.
 */
export const useApiMutation = (sendRequest, options) => {
    const queryClient = useQueryClient();
    return useMutation({
        ...options,
        mutationFn: (variables) => sendRequest(variables),
        onSettled: (_data, error) => {
            if (!error || error.status === 409) queryClient.invalidateQueries();
        },
    });
};
