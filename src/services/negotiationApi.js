import apiClient from "../lib/apiClient";
import encodePath from "../lib/encodePath";

/** @import { PageTimelineEntry, ProposalCreate, ProposalResponse } from "../lib/apiTypes" */

/** @returns {Promise<PageTimelineEntry>} */
export function listTimelineEntries(applicationId, cursor) {
  return apiClient.get(encodePath`/applications/${applicationId}/timeline`, { params: { cursor } });
}

export function markThreadRead({ applicationId, sequenceNumber }) {
  return apiClient.post(encodePath`/applications/${applicationId}/read`, { sequenceNumber });
}

/**
 * @param {ProposalCreate} proposal
 * @returns {Promise<ProposalResponse>}
 */
export function createProposal(proposal) {
  return apiClient.post("/proposals", proposal);
}
