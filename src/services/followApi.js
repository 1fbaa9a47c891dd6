import apiClient from "../lib/apiClient";
import encodePath from "../lib/encodePath";

/** @import { FollowedBandPage, FollowStatus } from "../lib/apiTypes" */

/** @returns {Promise<FollowedBandPage>} */
export function listFollowedBands(cursor) {
  return apiClient.get("/follows", { params: { cursor } });
}

/** @returns {Promise<FollowStatus>} */
export function getFollowStatus(bandId) {
  return apiClient.get(encodePath`/follows/${bandId}`);
}

/** @returns {Promise<FollowStatus>} */
export function followBand(bandId) {
  return apiClient.post("/follows", { bandId });
}

/** @returns {Promise<FollowStatus>} */
export function unfollowBand(bandId) {
  return apiClient.delete(encodePath`/follows/${bandId}`);
}
