import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { hasUsableData } from "./queryResults";

// The cache is one AsyncStorage row, and Android cannot read a row over 2 MB. A UTF-16 code unit
// takes at most 3 bytes in UTF-8.
const MAX_CACHE_LENGTH = 600_000;

/** The query options that make a booking record, or a list's first page, open offline. */
export const OFFLINE_BOOKING_OPTIONS = {
  gcTime: Infinity,
  meta: { isPersisted: true, isEvictable: true, maxPersistedPages: 1 },
};

/** Returns `query` as it is stored: stale, with no error, and cut to `meta.maxPersistedPages`. */
function convertToStoredQuery(query) {
  const { data } = query.state;
  const pageCount = data?.pages && query.meta.maxPersistedPages;
  const state = {
    ...query.state,
    data: pageCount
      ? { pages: data.pages.slice(0, pageCount), pageParams: data.pageParams.slice(0, pageCount) }
      : data,
    status: "success",
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return { ...query, state };
}

function isEvictable({ meta }) {
  return Boolean(meta.isPublic || meta.isEvictable);
}

/** Orders evictable data last, and newer data before older. */
function comparePriority(first, second) {
  return (
    Number(isEvictable(first)) - Number(isEvictable(second)) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function selectQueriesWithinLimit(queries) {
  const selectedQueries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of queries.map(convertToStoredQuery).sort(comparePriority)) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    selectedQueries.push(query);
    remainingLength -= length;
  }
  return selectedQueries;
}

function serializeCache(cache) {
  const queries = selectQueriesWithinLimit(cache.clientState.queries);
  return JSON.stringify({ ...cache, clientState: { ...cache.clientState, queries } });
}

/** The library's default would drop a query after a failed refetch, such as one made offline. */
function shouldDehydrateQuery({ meta, state }) {
  return Boolean(meta?.isPersisted) && hasUsableData(state);
}

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: "query-cache.v1",
    serialize: serializeCache,
  }),
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  dehydrateOptions: { shouldDehydrateQuery },
};
