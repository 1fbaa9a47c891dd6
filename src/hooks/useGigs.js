import { useQuery } from "@tanstack/react-query";
import queryClient from "../lib/queryClient";
import { getGig, listBandGigs, listVenueGigs } from "../services/gigApi";
import usePagedQuery from "./usePagedQuery";

/** The prefix of the key of every paged query of GigSummary items. */
export const GIG_LISTS_KEY = ["gigs", "lists"];

/** Returns the cached queries under `queryKey` that have data, most recently updated first. */
export function findLoadedQueries(queryKey) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey, predicate: (query) => query.state.data !== undefined })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
}

function findCachedSummary(gigId) {
  for (const { state } of findLoadedQueries(GIG_LISTS_KEY)) {
    const gig = state.data.pages.flatMap((page) => page.items).find(({ id }) => id === gigId);
    if (gig) return { data: gig, dataUpdatedAt: state.dataUpdatedAt };
  }
  return null;
}

function buildGigQuery(gigId) {
  return {
    queryKey: ["gigs", "detail", gigId],
    queryFn: () => getGig(gigId),
    gcTime: Infinity,
    meta: { isPublic: true, isPersisted: true },
  };
}

export function fetchGig(gigId) {
  return queryClient.fetchQuery(buildGigQuery(gigId));
}

/** Queries a GigDetail. Until it has loaded, `data` is the gig's cached GigSummary, if any. */
export function useGigQuery(gigId) {
  const query = useQuery(buildGigQuery(gigId));
  return query.data ? query : { ...query, ...findCachedSummary(gigId) };
}

/** Queries the coming gigs of a band or of a venue. */
export function useUpcomingGigsQuery({ bandId, venueId }) {
  return usePagedQuery({
    queryKey: [...GIG_LISTS_KEY, "upcoming", { bandId, venueId }],
    fetchPage: (cursor) => (bandId ? listBandGigs(bandId, cursor) : listVenueGigs(venueId, cursor)),
    meta: { isPublic: true },
  });
}
