import { useMutation, useQuery } from "@tanstack/react-query";
import { getOwnedBand } from "../services/bandApi";
import { getGig } from "../services/gigApi";
import * as listingApi from "../services/listingApi";
import { getSlot } from "../services/slotApi";
import { getVenue } from "../services/venueApi";
import { showToast } from "../stores/toastStore";
import { GIG_LISTS_KEY } from "./useGigs";
import usePagedQuery from "./usePagedQuery";

/** @param {{bandId?: string, venueId?: string, period: "upcoming" | "past"}} filter */
export function useManagedGigsQuery(filter) {
  return usePagedQuery({
    queryKey: [...GIG_LISTS_KEY, "managed", filter],
    fetchPage: (cursor) => listingApi.listManagedGigs({ ...filter, cursor }),
  });
}

/** Loads the gig editor's initial data, never from a cache. `gigId` and `venueId` are optional. */
export function useGigEditorQuery({ bandId, gigId, venueId, slotId }) {
  return useQuery({
    queryKey: ["gigEditor", { bandId, gigId, venueId, slotId }],
    async queryFn() {
      const [band, gig, venue, slot] = await Promise.all([
        getOwnedBand(bandId),
        gigId ? getGig(gigId) : null,
        venueId ? getVenue(venueId) : null,
        slotId ? getSlot(slotId) : null,
      ]);
      return { band, gig, venue, slot };
    },
    gcTime: 0,
  });
}

/** Updates the gig, or publishes one if `gigId` is undefined. */
export function useSaveGigMutation({ bandId, gigId }) {
  return useMutation({
    mutationFn: (gig) =>
      gigId ? listingApi.updateGig(gigId, gig) : listingApi.createGig({ ...gig, bandId }),
    meta: { showsErrorInline: true },
  });
}

/** @param {"cancel" | "remove"} action A band cancels its gig, and a venue removes it. */
export function useCancelGigMutation(action) {
  return useMutation({
    mutationFn: action === "remove" ? listingApi.removeGig : listingApi.cancelGig,
    onSuccess: () => showToast(action === "remove" ? "Gig removed" : "Gig cancelled"),
  });
}
