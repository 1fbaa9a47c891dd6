import { hashKey, keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { getNearestGigTown, searchGigs } from "../services/gigApi";
import { useMapFilters } from "../stores/mapStore";
import { applyStyleFilter, removeFirstGigs } from "../utils/gigResults";
import { getGigPhase } from "../utils/gigTiming";
import useCurrentTime from "./useCurrentTime";
import { findLoadedQueries, GIG_LISTS_KEY } from "./useGigs";
import usePagedQuery from "./usePagedQuery";

const GIG_SEARCH_KEY = [...GIG_LISTS_KEY, "search"];
const STALE_TIME_MS = 30_000;
export const MAX_MAP_GIG_COUNT = 2000;

function buildFilterParams({ area, when, day, styleIds }) {
  return { lat: area.lat, lng: area.lng, when, day, style: styleIds };
}

/** The page records its `filters`, because it stays on screen after they change. */
async function fetchSearchPage(filters, cursor) {
  const params = { ...buildFilterParams(filters), radius: filters.area.radiusKm, cursor };
  return { ...(await searchGigs(params)), filters };
}

/** Returns the cached search that is closest to `filters`. Styles are filtered on the phone. */
function findCachedSearch(filters) {
  const searches = findLoadedQueries(GIG_SEARCH_KEY);
  const allStyleSearches = searches.filter(({ queryKey }) => !queryKey.at(-1).styleIds.length);
  const closestHash = hashKey([...GIG_SEARCH_KEY, { ...filters, styleIds: [] }]);
  const allStyleSearch =
    allStyleSearches.find(({ queryHash }) => queryHash === closestHash) ?? allStyleSearches[0];
  const search = allStyleSearch ?? searches[0];
  if (!search) return null;

  const { data, dataUpdatedAt } = search.state;
  const results = { ...data.pages[0], items: data.pages.flatMap((page) => page.items) };
  return {
    data: allStyleSearch ? applyStyleFilter(results, filters.styleIds) : results,
    dataUpdatedAt,
  };
}

function useResultsWithoutEndedGigs(results) {
  const nowMs = useCurrentTime();
  const endedCount = results?.items.filter((gig) => getGigPhase(gig, nowMs) === "past").length;
  return useMemo(() => results && removeFirstGigs(results, endedCount), [results, endedCount]);
}

/**
 * Queries the gigs that match the map's filters. While they load, or if they fail to, `data` holds
 * earlier results. `filters` are the ones to show: after a failure, those of the earlier results.
 */
export function useGigSearch({ isEnabled = true } = {}) {
  const filters = useMapFilters();
  const query = usePagedQuery({
    queryKey: [...GIG_SEARCH_KEY, filters],
    fetchPage: (cursor) => fetchSearchPage(filters, cursor),
    enabled: isEnabled && filters.area !== null,
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
    meta: { isPublic: true, isPersisted: true, maxPersistedPages: 3 },
  });
  const hasData = query.data !== undefined;
  const cachedSearch = useMemo(
    () => (hasData ? null : findCachedSearch(filters)),
    [hasData, filters],
  );
  const { data, dataUpdatedAt } = cachedSearch ?? query;
  const isShowingOtherResults = Boolean(data) && hashKey([data.filters]) !== hashKey([filters]);
  // Unlike `isError`, this stays true during a retry.
  const hasFailed = query.errorUpdateCount > 0;

  return {
    ...query,
    data: useResultsWithoutEndedGigs(data),
    dataUpdatedAt,
    filters: hasFailed && isShowingOtherResults ? data.filters : filters,
    isShowingOtherResults,
  };
}

export function useNearestGigTownQuery(filters) {
  return useQuery({
    queryKey: ["gigs", "nearestTown", filters],
    queryFn: () => getNearestGigTown(buildFilterParams(filters)),
    meta: { isPublic: true },
  });
}
