import apiClient from "../lib/apiClient";
import { getApplicationPath } from "./applicationApi";

/** @import { PageTimelineEntry, ProposalCreate, ProposalResponse } from "../lib/apiTypes" */

/** @returns {Promise<PageTimelineEntry>} */
export function listTimelineEntries(applicationId, cursor) {
  return apiClient.get(`${getApplicationPath(applicationId)}/timeline`, {
    params: { cursor },
  });
}

export function markThreadRead({ applicationId, sequenceNumber }) {
  return apiClient.post(`${getApplicationPath(applicationId)}/read`, {
    sequenceNumber,
  });
}

/**
 * @param {ProposalCreate} proposal
 * @returns {Promise<ProposalResponse>}
 */
export function createProposal(proposal) {
  return apiClient.post("/proposals", proposal);
}
