import { useMutation } from "@tanstack/react-query";
import * as offerApi from "../services/offerApi";
import { showToast } from "../stores/toastStore";
import { BOOKINGS_KEY } from "./useApplications";
import usePagedQuery from "./usePagedQuery";

const getOffersKey = (bandId) => [...BOOKINGS_KEY, "offers", bandId];

export function useOffersQuery(bandId, { declined = false } = {}) {
  return usePagedQuery({
    queryKey: [...getOffersKey(bandId), { declined }],
    fetchPage: (cursor) => offerApi.listOffers({ bandId, declined, cursor }),
  });
}

export function useRestoreOfferMutation(bandId) {
  return useMutation({
    mutationFn: (slotId) => offerApi.restoreOffer(bandId, slotId),
    onSuccess: () => showToast("The offer is back in your inbox."),
    meta: { invalidates: [getOffersKey(bandId)] },
  });
}

export function useDeclineOfferMutation(bandId) {
  const restoreOffer = useRestoreOfferMutation(bandId);
  return useMutation({
    mutationFn: (slotId) => offerApi.declineOffer(bandId, slotId),
    onSuccess(data, slotId) {
      const action = { label: "Undo", onPress: () => restoreOffer.mutate(slotId) };
      showToast("Offer declined", { tone: "info", action });
    },
    meta: { invalidates: [getOffersKey(bandId)] },
  });
}
