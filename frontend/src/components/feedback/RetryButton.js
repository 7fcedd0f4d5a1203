import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useToast } from "../../context/ToastContext";
import ActionButton from "../common/ActionButton";

const FAILED_QUERY_FILTER = { type: "active", predicate: ({ state }) => state.status === "error" };

/** Refetches `query` and the screen's other failed queries. A toast reports a repeated failure. */
const RetryButton = ({ query, mode }) => {
    const queryClient = useQueryClient();
    const showToast = useToast();
    const retry = useMutation({
        mutationFn: () =>
            Promise.all([
                query.refetch(),
                queryClient.refetchQueries(FAILED_QUERY_FILTER, { cancelRefetch: false }),
            ]),
        onSuccess: () => {
            const failedQueries = queryClient.getQueryCache().findAll(FAILED_QUERY_FILTER);
            if (failedQueries.length > 0) showToast("Still not loading. Try again in a moment.");
        },
    });

    return (
        <ActionButton mode={mode} label="Retry" isBusy={retry.isPending} onPress={retry.mutate} />
    );
};

export default RetryButton;
