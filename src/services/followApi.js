import apiClient from "../lib/apiClient";

/** @import { FollowedBandPage, FollowStatus } from "../lib/apiTypes" */

const getFollowPath = (bandId) => `/follows/${encodeURIComponent(bandId)}`;

/** @returns {Promise<FollowedBandPage>} */
export function listFollowedBands(cursor) {
  return apiClient.get("/follows", { params: { cursor } });
}

/** @returns {Promise<FollowStatus>} */
export function getFollowStatus(bandId) {
  return apiClient.get(getFollowPath(bandId));
}

/** @returns {Promise<FollowStatus>} */
export function followBand(bandId) {
  return apiClient.post("/follows", { bandId });
}

/** @returns {Promise<FollowStatus>} */
export function unfollowBand(bandId) {
  return apiClient.delete(getFollowPath(bandId));
}
