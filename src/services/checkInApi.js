import apiClient from "../lib/apiClient";

/** @import { CheckInRequest, CheckInResponse, CheckInResult, PageCheckInResponse, ProgressResponse } from "../lib/apiTypes" */

/**
 * @param {CheckInRequest} request
 * @returns {Promise<CheckInResult>}
 */
export function createCheckIn(request) {
  return apiClient.post("/checkins", request);
}

/** @returns {Promise<PageCheckInResponse>} */
export function listCheckIns(cursor) {
  return apiClient.get("/checkins", { params: { cursor } });
}

/** @returns {Promise<CheckInResponse | null>} */
export async function findCheckIn(gigId) {
  const { items } = await apiClient.get("/checkins", { params: { gigId } });
  return items[0] ?? null;
}

/** @returns {Promise<ProgressResponse>} */
export function getProgress() {
  return apiClient.get("/me/progress");
}
