import apiClient from "../lib/apiClient";
import encodePath from "../lib/encodePath";

/** @import { OfferPage } from "../lib/apiTypes" */

/** @returns {Promise<OfferPage>} */
export function listOffers({ bandId, declined, cursor }) {
  return apiClient.get("/offers", { params: { bandId, declined, cursor } });
}

export function declineOffer(bandId, slotId) {
  return apiClient.put(encodePath`/bands/${bandId}/declined-offers/${slotId}`);
}

export function restoreOffer(bandId, slotId) {
  return apiClient.delete(encodePath`/bands/${bandId}/declined-offers/${slotId}`);
}
