import apiClient from "../lib/apiClient";
import encodePath from "../lib/encodePath";
import { uploadFile } from "./uploadFile";

/** @import { ManagedVenue, PageManagedVenue, PageVenueSearchResult, VenueCreate, VenueResponse, VenueUpdate } from "../lib/apiTypes" */

/**
 * @param {{query: string, lat?: number, lng?: number, cursor?: string}} params
 * @returns {Promise<PageVenueSearchResult>}
 */
export function searchVenues(params) {
  return apiClient.get("/venues", { params });
}

/** @returns {Promise<PageVenueSearchResult>} */
export function listNamesakes({ name, lat, lng }) {
  return apiClient.get("/venues/namesakes", { params: { name, lat, lng } });
}

/** @returns {Promise<VenueResponse>} */
export function getVenue(venueId) {
  return apiClient.get(encodePath`/venues/${venueId}`);
}

/** @returns {Promise<PageManagedVenue>} */
export function listManagedVenues(cursor) {
  return apiClient.get("/me/venues", { params: { cursor } });
}

/** @returns {Promise<ManagedVenue>} */
export function getManagedVenue(venueId) {
  return apiClient.get(encodePath`/me/venues/${venueId}`);
}

/**
 * @param {VenueCreate} venue
 * @returns {Promise<ManagedVenue>}
 */
export function createVenue(venue) {
  return apiClient.post("/venues", venue);
}

/**
 * @param {string} venueId
 * @param {VenueUpdate} update
 * @returns {Promise<ManagedVenue>}
 */
export function updateVenue(venueId, update) {
  return apiClient.patch(encodePath`/venues/${venueId}`, update);
}

/** @returns {Promise<ManagedVenue>} */
export function uploadVenuePhoto(venueId, file, options) {
  return uploadFile(encodePath`/venues/${venueId}/photo`, { fieldName: "photo", file, ...options });
}

/** @returns {Promise<ManagedVenue>} */
export function deleteVenuePhoto(venueId) {
  return apiClient.delete(encodePath`/venues/${venueId}/photo`);
}

export function deleteVenue(venueId) {
  return apiClient.delete(encodePath`/venues/${venueId}`);
}
