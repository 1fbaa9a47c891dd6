import { useMutation, useQuery } from "@tanstack/react-query";
import { OFFLINE_BOOKING_OPTIONS } from "../lib/queryPersistence";
import * as bandApi from "../services/bandApi";
import { removeTrack } from "../services/playback";
import { useUserId } from "../stores/authStore";
import { showToast } from "../stores/toastStore";
import usePagedQuery from "./usePagedQuery";
import useSaveProfileMutation from "./useSaveProfileMutation";

export function useBandProfileQuery(bandId) {
  return useQuery({
    queryKey: ["bandProfile", bandId],
    queryFn: () => bandApi.getBandProfile(bandId),
    meta: { isPublic: true },
  });
}

export function useOwnedBandsQuery() {
  const userId = useUserId();
  return usePagedQuery({
    queryKey: ["ownedBands", userId],
    fetchPage: bandApi.listOwnedBands,
    enabled: userId !== null,
    ...OFFLINE_BOOKING_OPTIONS,
  });
}

export function useIsBandOwner(bandId) {
  return useOwnedBandsQuery().data?.items.some(({ id }) => id === bandId);
}

export function useOwnedBandQuery(bandId) {
  return useQuery({
    queryKey: ["ownedBand", bandId],
    queryFn: () => bandApi.getOwnedBand(bandId),
    // The editor takes its initial values from this query, so it must not start from a stale copy.
    gcTime: 0,
  });
}

/** Updates the band, or creates one if `bandId` is undefined. */
export function useSaveBandMutation(bandId) {
  return useSaveProfileMutation(bandId, {
    createProfile: bandApi.createBand,
    updateProfile: bandApi.updateBand,
  });
}

export function useDeleteBandMutation() {
  return useMutation({
    mutationFn: (band) => bandApi.deleteBand(band.id),
    onSuccess(response, band) {
      band.tracks.forEach((track) => removeTrack(track.id));
      showToast(`${band.name} was deleted`);
    },
  });
}

export function useDeleteTrackMutation() {
  return useMutation({
    mutationFn: bandApi.deleteTrack,
    onSuccess: (response, track) => removeTrack(track.id),
  });
}
