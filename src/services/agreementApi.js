import apiClient from "../lib/apiClient";

/** @import { AgreementDetail, PageAgreementResponse, operations } from "../lib/apiTypes" */

const buildAgreementPath = (agreementId) => `/agreements/${encodeURIComponent(agreementId)}`;

/**
 * @param {operations["list_agreements"]["parameters"]["query"]} params
 * @returns {Promise<PageAgreementResponse>}
 */
export function listAgreements(params) {
  return apiClient.get("/agreements", { params });
}

/** @returns {Promise<AgreementDetail>} */
export function getAgreement(agreementId) {
  return apiClient.get(buildAgreementPath(agreementId));
}

/** @returns {Promise<AgreementDetail>} */
export function signAgreement({ agreementId, proposalId }) {
  return apiClient.post(`${buildAgreementPath(agreementId)}/sign`, { proposalId });
}

/** @returns {Promise<AgreementDetail>} */
export function cancelAgreement({ agreementId, reason }) {
  return apiClient.post(`${buildAgreementPath(agreementId)}/cancel`, { reason });
}
