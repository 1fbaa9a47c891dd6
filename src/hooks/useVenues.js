import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { OFFLINE_BOOKING_OPTIONS } from "../lib/queryPersistence";
import * as venueApi from "../services/venueApi";
import { useUserId } from "../stores/authStore";
import { showToast } from "../stores/toastStore";
import useDebouncedSearchText from "./useDebouncedSearchText";
import usePagedQuery from "./usePagedQuery";
import useSaveProfileMutation from "./useSaveProfileMutation";
import { useUserPosition } from "./useUserPosition";

export function useVenueQuery(venueId) {
  return useQuery({
    queryKey: ["venue", venueId],
    queryFn: () => venueApi.getVenue(venueId),
    meta: { isPublic: true },
  });
}

/** Searches as the user types, nearest first. Blank text lists the venues near the user. */
export function useVenueSearchQuery(text) {
  const query = useDebouncedSearchText(text);
  // Only the first fix is used, so that a position update does not reorder the results.
  const position = useUserPosition();
  const [origin, setOrigin] = useState(position);
  if (position && !origin) setOrigin(position);

  const params = { query, lat: origin?.lat, lng: origin?.lng };
  return usePagedQuery({
    queryKey: ["venueSearch", params],
    fetchPage: (cursor) => venueApi.searchVenues({ ...params, cursor }),
    placeholderData: keepPreviousData,
  });
}

export function useManagedVenuesQuery() {
  const userId = useUserId();
  return usePagedQuery({
    queryKey: ["managedVenues", userId],
    fetchPage: venueApi.listManagedVenues,
    enabled: userId !== null,
    ...OFFLINE_BOOKING_OPTIONS,
  });
}

/** Queries any venue with the user's claim and permissions. It is disabled for a guest. */
export function useManagedVenueQuery(venueId) {
  const userId = useUserId();
  return useQuery({
    queryKey: ["managedVenue", userId, venueId],
    queryFn: () => venueApi.getManagedVenue(venueId),
    enabled: userId !== null,
    // A stale copy would become the editor's initial values.
    gcTime: 0,
  });
}

/** Updates the venue, or creates one if `venueId` is undefined. */
export function useSaveVenueMutation(venueId) {
  return useSaveProfileMutation(venueId, {
    createProfile: venueApi.createVenue,
    updateProfile: venueApi.updateVenue,
  });
}

export function useDeleteVenueMutation() {
  return useMutation({
    mutationFn: (venue) => venueApi.deleteVenue(venue.id),
    onSuccess: (response, venue) => showToast(`${venue.name} was deleted`),
  });
}

export function useFindNamesakesMutation() {
  return useMutation({
    mutationFn: venueApi.listNamesakes,
    meta: { showsErrorInline: true, invalidates: [] },
  });
}
