import { combineQueries } from "../lib/queryResults";
import { useCurrentUserQuery } from "./useAccount";
import { useUnansweredCounts } from "./useApplications";
import { useOwnedBandsQuery } from "./useBands";
import useRemainingPages from "./useRemainingPages";
import { useManagedVenuesQuery } from "./useVenues";

/**
 * Combines the user's bands and venues into one query for a QueryView. Each profile gains `kind`
 * and `unansweredCount`. `hiddenProfiles` are those whose role is off.
 */
export default function useBookingProfiles() {
  const userQuery = useCurrentUserQuery();
  const bandsQuery = useOwnedBandsQuery();
  const venuesQuery = useManagedVenuesQuery();
  const unansweredCounts = useUnansweredCounts();
  useRemainingPages(bandsQuery);
  useRemainingPages(venuesQuery);

  function combineData({ roles }, bands, venues) {
    const allProfiles = [
      ...bands.items.map((band) => ({ ...band, kind: "band" })),
      ...venues.items.map((venue) => ({ ...venue, kind: "venue" })),
    ].map((profile) => ({ ...profile, unansweredCount: unansweredCounts[profile.id] ?? 0 }));
    return {
      roles,
      profiles: allProfiles.filter(({ kind }) => roles.includes(kind)),
      hiddenProfiles: allProfiles.filter(({ kind }) => !roles.includes(kind)),
    };
  }

  return combineQueries([userQuery, bandsQuery, venuesQuery], combineData);
}
