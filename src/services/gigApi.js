import apiClient from "../lib/apiClient";
import encodePath from "../lib/encodePath";

/** @import { GigDetail, GigSearchPage, NearestGigTown, PageGigSummary, operations } from "../lib/apiTypes" */

/**
 * @param {operations["search_gigs"]["parameters"]["query"]} params
 * @returns {Promise<GigSearchPage>}
 */
export function searchGigs(params) {
  return apiClient.get("/gigs", { params });
}

/**
 * @param {operations["get_nearest_gig_town"]["parameters"]["query"]} params
 * @returns {Promise<NearestGigTown>}
 */
export function getNearestGigTown(params) {
  return apiClient.get("/gigs/nearest-town", { params });
}

/** @returns {Promise<GigDetail>} */
export function getGig(gigId) {
  return apiClient.get(encodePath`/gigs/${gigId}`);
}

/** @returns {Promise<PageGigSummary>} */
export function listBandGigs(bandId, cursor) {
  return apiClient.get(encodePath`/bands/${bandId}/gigs`, { params: { cursor } });
}

/** @returns {Promise<PageGigSummary>} */
export function listVenueGigs(venueId, cursor) {
  return apiClient.get(encodePath`/venues/${venueId}/gigs`, { params: { cursor } });
}
