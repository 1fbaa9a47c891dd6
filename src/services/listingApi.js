import apiClient from "../lib/apiClient";
import encodePath from "../lib/encodePath";

/** @import { GigCreate, GigDetail, GigFields, GigPeriod, PageManagedGig } from "../lib/apiTypes" */

/**
 * @param {{bandId?: string, venueId?: string, period: GigPeriod, cursor?: string}} request
 * @returns {Promise<PageManagedGig>}
 */
export function listManagedGigs({ bandId, venueId, ...params }) {
  const url = bandId
    ? encodePath`/me/bands/${bandId}/gigs`
    : encodePath`/me/venues/${venueId}/gigs`;
  return apiClient.get(url, { params });
}

/**
 * @param {GigCreate} gig
 * @returns {Promise<GigDetail>}
 */
export function createGig(gig) {
  return apiClient.post("/gigs", gig);
}

/**
 * @param {string} gigId
 * @param {GigFields} gig
 * @returns {Promise<GigDetail>}
 */
export function updateGig(gigId, gig) {
  return apiClient.put(encodePath`/gigs/${gigId}`, gig);
}

/** @returns {Promise<GigDetail>} */
export function cancelGig(gigId) {
  return apiClient.post(encodePath`/gigs/${gigId}/cancel`);
}

/** @returns {Promise<GigDetail>} */
export function removeGig(gigId) {
  return apiClient.post(encodePath`/gigs/${gigId}/remove`);
}
