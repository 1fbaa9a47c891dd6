import apiClient from "../lib/apiClient";

/** @import { PageRadioTrack } from "../lib/apiTypes" */

/**
 * @param {{area: ?{lat: number, lng: number}, recentTrackIds: string[]}} request
 * @returns {Promise<PageRadioTrack>}
 */
export function getRadioQueue({ area, recentTrackIds }) {
  return apiClient.get("/radio/queue", { params: { ...area, recentTrackId: recentTrackIds } });
}
