import apiClient, { getAuthorizationHeader, resolveApiUrl } from "../lib/apiClient";
import encodePath from "../lib/encodePath";
import { uploadFile } from "./uploadFile";

/** @import { ClaimResponse, ClaimState, PageModerationClaim } from "../lib/apiTypes" */

/** @returns {Promise<ClaimResponse>} */
export function submitClaim(venueId, file, options) {
  return uploadFile(encodePath`/venues/${venueId}/claims`, {
    fieldName: "proof",
    file,
    ...options,
  });
}

export function withdrawClaim(claimId) {
  return apiClient.delete(encodePath`/claims/${claimId}`);
}

/** Returns the request with which a native loader reads a private proof file. */
export function getProofSource(proofUrl) {
  return { uri: resolveApiUrl(proofUrl), headers: { Authorization: getAuthorizationHeader() } };
}

/**
 * @param {{state: ClaimState, cursor?: string}} params
 * @returns {Promise<PageModerationClaim>}
 */
export function listClaims(params) {
  return apiClient.get("/moderation/claims", { params });
}

/** @returns {Promise<ClaimResponse>} */
export function approveClaim(claimId) {
  return apiClient.post(encodePath`/moderation/claims/${claimId}/approve`);
}

/** @returns {Promise<ClaimResponse>} */
export function rejectClaim({ claimId, reason }) {
  return apiClient.post(encodePath`/moderation/claims/${claimId}/reject`, { reason });
}
