import { appendMessage } from "@cuebrief/domain/threads";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";
import { api } from "../api/client";
import { buildQueryOptions, useApiQuery, usePagedQuery } from "./useApiQuery";

const INBOX_PATH = "/conversations";
const UNREAD_PATH = "/conversations/unread";
const THREAD_PAGE_SIZE = 50;

const getSummaryPath = (campaignId) => `/campaigns/${campaignId}/conversation`;

export const getMessagesPath = (campaignId) => `/campaigns/${campaignId}/messages`;

export const fetchMessagePage = (campaignId, cursor) =>
    api.getPage(getMessagesPath(campaignId), { params: { limit: THREAD_PAGE_SIZE, cursor } });

const invalidatePaths = (queryClient, paths) => {
    for (const path of paths) queryClient.invalidateQueries({ queryKey: [path] });
};

export const useUnreadCount = () =>
    useQuery(buildQueryOptions(UNREAD_PATH)).data?.unread_count ?? 0;

/** Returns the function that reloads the unread count. */
export const useRefreshUnreadCount = () => {
    const queryClient = useQueryClient();
    return useCallback(
        () => queryClient.invalidateQueries({ queryKey: [UNREAD_PATH] }, { cancelRefetch: false }),
        [queryClient],
    );
};

/** Reloads the tab badge whenever `query` reloads, so that their counts agree. */
const useBadgeSync = ({ isFetching }) => {
    const refreshUnreadCount = useRefreshUnreadCount();
    useEffect(() => {
        if (isFetching) refreshUnreadCount();
    }, [isFetching, refreshUnreadCount]);
};

export const useConversations = (params, options) => {
    const conversations = usePagedQuery(INBOX_PATH, { params, ...options });
    useBadgeSync(conversations);
    return conversations;
};

export const useConversation = (campaignId, options) => {
    const conversation = useApiQuery(getSummaryPath(campaignId), options);
    useBadgeSync(conversation);
    return conversation;
};

/** Only this page is cached and polled. useThread holds the earlier ones. */
export const useLatestPage = (campaignId) =>
    useApiQuery(getMessagesPath(campaignId), {
        isPolling: true,
        queryFn: () => fetchMessagePage(campaignId),
    });

// Sending and reading are frequent, so they bypass useApiMutation, which reloads every query.

/** The mutation's variables are `{ idempotency_key, body }`, which both callbacks receive. */
export const useSendMessage = (campaignId, { onSent, onFailed }) => {
    const queryClient = useQueryClient();
    const path = getMessagesPath(campaignId);

    return useMutation({
        mutationKey: [path],
        // Mutations in one scope run in series, which keeps the messages in the order written.
        scope: { id: path },
        mutationFn: ({ idempotency_key, body }) =>
            api.post(path, { body }, { headers: { "Idempotency-Key": idempotency_key } }),
        onSuccess: (message, entry) => {
            queryClient.setQueriesData({ queryKey: [path] }, (page) =>
                appendMessage(page, message),
            );
            // Also cancels a poll in flight, whose page would lack `message`.
            invalidatePaths(queryClient, [path, INBOX_PATH]);
            onSent(entry);
        },
        onError: (error, entry) => onFailed(entry, error),
    });
};

export const useMarkRead = (campaignId) => {
    const queryClient = useQueryClient();

    return useMutation({
        mutationFn: (messageId) =>
            api.post(`${getMessagesPath(campaignId)}/read`, { message_id: messageId }),
        retry: 2,
        onSuccess: ({ unread_count }) => {
            queryClient.setQueriesData({ queryKey: [getSummaryPath(campaignId)] }, (summary) => ({
                ...summary,
                unread_count,
            }));
            invalidatePaths(queryClient, [INBOX_PATH, UNREAD_PATH]);
        },
    });
};
