import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import { CACHE_KEY } from "../utils/accountStorage";

// Increment when a cached response changes shape, so that old caches are discarded.
const CACHE_VERSION = "1";
const CACHE_LIFETIME_MS = 21 * 24 * 60 * 60 * 1_000;
// Android cannot read an AsyncStorage value of more than 2 MB.
const MAX_STORED_CHARACTERS = 600_000;
const MAX_STORED_PAGES = 2;

export const createQueryClient = () =>
    new QueryClient({
        defaultOptions: {
            queries: { retry: false, gcTime: CACHE_LIFETIME_MS },
            // By default a mutation made offline would wait, then run unannounced.
            mutations: { networkMode: "always" },
        },
    });

const truncatePages = (query) => {
    const { pages, pageParams } = query.state.data ?? {};
    if (!pages) return query;
    const data = {
        pages: pages.slice(0, MAX_STORED_PAGES),
        pageParams: pageParams.slice(0, MAX_STORED_PAGES),
    };
    return { ...query, state: { ...query.state, data } };
};

/** Keeps the most recently fetched queries that fit in MAX_STORED_CHARACTERS. */
const serializeCache = (cache) => {
    const newestFirst = cache.clientState.queries
        .map(truncatePages)
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
    const queries = [];
    let characterCount = 0;
    for (const query of newestFirst) {
        const { length } = JSON.stringify(query);
        if (characterCount + length > MAX_STORED_CHARACTERS) continue;
        characterCount += length;
        queries.push(query);
    }
    return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
};

export const createPersistOptions = (storage) => ({
    persister: createAsyncStoragePersister({ storage, key: CACHE_KEY, serialize: serializeCache }),
    buster: CACHE_VERSION,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
        // The default drops a query whose last refresh failed, which is when the cache matters most.
        shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient,
    },
});
