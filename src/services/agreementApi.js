import apiClient from "../lib/apiClient";
import encodePath from "../lib/encodePath";

/** @import { AgreementDetail, PageAgreementResponse, operations } from "../lib/apiTypes" */

/**
 * @param {operations["list_agreements"]["parameters"]["query"]} params
 * @returns {Promise<PageAgreementResponse>}
 */
export function listAgreements(params) {
  return apiClient.get("/agreements", { params });
}

/** @returns {Promise<AgreementDetail>} */
export function getAgreement(agreementId) {
  return apiClient.get(encodePath`/agreements/${agreementId}`);
}

/** @returns {Promise<AgreementDetail>} */
export function signAgreement({ agreementId, proposalId }) {
  return apiClient.post(encodePath`/agreements/${agreementId}/sign`, { proposalId });
}

/** @returns {Promise<AgreementDetail>} */
export function cancelAgreement({ agreementId, reason }) {
  return apiClient.post(encodePath`/agreements/${agreementId}/cancel`, { reason });
}
