import apiClient from "../lib/apiClient";
import encodePath from "../lib/encodePath";

/**
 * @import {
 *   ApplicationCreate, ApplicationResponse, PageApplicationResponse, PageComparedApplication,
 *   UnansweredCounts
 * } from "../lib/apiTypes"
 */

/** @returns {Promise<PageApplicationResponse>} */
export function listApplications({ bandId, venueId, unansweredOnly, cursor }) {
  return apiClient.get("/applications", { params: { bandId, venueId, unansweredOnly, cursor } });
}

/** @returns {Promise<PageComparedApplication>} */
export function listSlotApplications(slotId, { sort, descending, cursor }) {
  const params = { sort, descending, cursor };
  return apiClient.get(encodePath`/slots/${slotId}/applications`, { params });
}

/** @returns {Promise<UnansweredCounts>} */
export function getUnansweredCounts() {
  return apiClient.get("/me/unanswered-counts");
}

/** @returns {Promise<ApplicationResponse>} */
export function getApplication(applicationId) {
  return apiClient.get(encodePath`/applications/${applicationId}`);
}

/**
 * @param {ApplicationCreate} application
 * @returns {Promise<ApplicationResponse>}
 */
export function createApplication(application) {
  return apiClient.post("/applications", application);
}

/** @returns {Promise<ApplicationResponse>} */
export function setShortlisted({ applicationId, isShortlisted }) {
  const action = isShortlisted ? "shortlist" : "unshortlist";
  return apiClient.post(encodePath`/applications/${applicationId}/${action}`);
}

/** @returns {Promise<ApplicationResponse>} */
export function openNegotiation(applicationId) {
  return apiClient.post(encodePath`/applications/${applicationId}/negotiate`);
}

/** @returns {Promise<ApplicationResponse>} */
export function rejectApplication(applicationId) {
  return apiClient.post(encodePath`/applications/${applicationId}/reject`);
}

/** @returns {Promise<ApplicationResponse>} */
export function withdrawApplication(applicationId) {
  return apiClient.post(encodePath`/applications/${applicationId}/withdraw`);
}
