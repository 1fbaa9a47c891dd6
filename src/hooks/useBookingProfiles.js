import { useEffect } from "react";
import { useCurrentUserQuery } from "./useAccount";
import { useUnansweredCounts } from "./useApplications";
import { useOwnedBandsQuery } from "./useBands";
import { useManagedVenuesQuery } from "./useVenues";

function useAllPages(query) {
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}

/**
 * Combines the user's bands and venues into one query for a QueryView. Each profile gains `kind`
 * and `unansweredCount`. `hiddenProfiles` are those whose role is off.
 */
export default function useBookingProfiles() {
  const userQuery = useCurrentUserQuery();
  const bandsQuery = useAllPages(useOwnedBandsQuery());
  const venuesQuery = useAllPages(useManagedVenuesQuery());
  const unansweredCounts = useUnansweredCounts();
  const queries = [userQuery, bandsQuery, venuesQuery];

  function combineData() {
    const { roles } = userQuery.data;
    const allProfiles = [
      ...bandsQuery.data.items.map((band) => ({ ...band, kind: "band" })),
      ...venuesQuery.data.items.map((venue) => ({ ...venue, kind: "venue" })),
    ].map((profile) => ({ ...profile, unansweredCount: unansweredCounts[profile.id] ?? 0 }));
    return {
      roles,
      profiles: allProfiles.filter(({ kind }) => roles.includes(kind)),
      hiddenProfiles: allProfiles.filter(({ kind }) => !roles.includes(kind)),
    };
  }

  return {
    data: queries.every((query) => query.data) ? combineData() : undefined,
    dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    error: queries.find((query) => query.error)?.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
