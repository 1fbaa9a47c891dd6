import apiClient from "../lib/apiClient";

/** @import { PagePlaceResponse, PlaceResponse } from "../lib/apiTypes" */

/**
 * @param {{query: string, lat?: number, lng?: number}} params
 * @returns {Promise<PagePlaceResponse>}
 */
export function searchPlaces(params) {
  return apiClient.get("/places", { params });
}

/** @returns {Promise<PlaceResponse>} */
export function getNearestPlace({ lat, lng }) {
  return apiClient.get("/places/nearest", { params: { lat, lng } });
}

/** @returns {Promise<PagePlaceResponse>} The nearest town of each nearby zone, nearest first. */
export function listNearbyTimeZones({ lat, lng }) {
  return apiClient.get("/places/time-zones", { params: { lat, lng } });
}
