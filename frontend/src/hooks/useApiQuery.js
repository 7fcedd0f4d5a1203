import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { api } from "../api/client";

const POLL_INTERVAL_MS = 30_000;
const PAGE_SIZE = 50;

const flattenPages = ({ pages }) => pages.flatMap((page) => page.data);

/** The query options for a GET. A query's key is its request. */
export const buildQueryOptions = (path, { params = {}, isPolling = false, ...options } = {}) => ({
    queryKey: [path, params],
    queryFn: () => api.get(path, { params }),
    refetchInterval: isPolling && POLL_INTERVAL_MS,
    meta: { isTransient: Boolean(params.q) },
    ...options,
});

// A covered screen stays mounted. Unsubscribing stops its polling, and it refreshes on return.

export const useApiQuery = (path, options) =>
    useQuery({ subscribed: useIsFocused(), ...buildQueryOptions(path, options) });

/** Reads a list by cursor. `data` holds the rows of every page loaded so far. */
export const usePagedQuery = (path, options) =>
    useInfiniteQuery({
        subscribed: useIsFocused(),
        ...buildQueryOptions(path, options),
        queryFn: ({ pageParam: cursor }) =>
            api.getPage(path, { params: { limit: PAGE_SIZE, ...options?.params, cursor } }),
        initialPageParam: null,
        getNextPageParam: (page) => page.next_cursor,
        select: flattenPages,
    });
