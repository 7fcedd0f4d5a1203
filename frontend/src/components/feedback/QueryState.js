import { useIsRestoring } from "@tanstack/react-query";
import { useIsOnline } from "../../hooks/useIsOnline";
import Caption from "../common/Caption";
import EmptyState from "./EmptyState";
import Notice from "./Notice";
import OfflineState from "./OfflineState";
import RetryButton from "./RetryButton";
import Spinner from "./Spinner";

const NOT_CACHED_MESSAGE = "This isn't saved on your device yet. It loads when you reconnect.";

const isDenied = (error) => error?.status === 403 || error?.status === 404;

/** Cached data stays visible after a failed refresh, unless the server has since denied it. */
export const hasVisibleData = ({ data, error }) => data !== undefined && !isDenied(error);

/**
 * Renders `children(data)`, or the query's loading, offline or error state.
 * `isInline` fits those states inside a card.
 */
const QueryState = ({ query, isInline = false, children }) => {
    const isOnline = useIsOnline();
    const isRestoringCache = useIsRestoring();

    if (hasVisibleData(query)) return children(query.data);
    if (isRestoringCache) return null;
    if (!isOnline) {
        if (isInline) return <Caption>{NOT_CACHED_MESSAGE}</Caption>;
        return <OfflineState message={NOT_CACHED_MESSAGE} />;
    }
    if (!query.error) return <Spinner size={isInline ? "small" : "large"} />;
    if (isInline) {
        return (
            <Notice tone="danger" message={query.error.message}>
                <RetryButton query={query} mode="outlined" />
            </Notice>
        );
    }

    if (isDenied(query.error)) {
        return (
            <EmptyState
                icon="lock-outline"
                tone="neutral"
                title="This isn't available"
                message={query.error.message}
            />
        );
    }

    return (
        <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title="This didn't load"
            message={query.error.message}
        >
            <RetryButton query={query} />
        </EmptyState>
    );
};

export default QueryState;
