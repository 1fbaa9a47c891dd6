import apiClient from "../lib/apiClient";
import encodePath from "../lib/encodePath";

/** @import { ModerationAction, ModerationReport, PageModerationReport, PageSuspensionResponse, ReportCreate, ReportResponse, ReportState } from "../lib/apiTypes" */

/**
 * @param {ReportCreate} report
 * @returns {Promise<ReportResponse>}
 */
export function submitReport(report) {
  return apiClient.post("/reports", report);
}

/**
 * @param {{state: ReportState, cursor?: string}} params
 * @returns {Promise<PageModerationReport>}
 */
export function listReports(params) {
  return apiClient.get("/moderation/reports", { params });
}

/** @returns {Promise<ModerationReport>} */
export function dismissReport(reportId) {
  return apiClient.post(encodePath`/moderation/reports/${reportId}/dismiss`);
}

/**
 * @param {{reportId: string, actions: ModerationAction[]}} decision
 * @returns {Promise<ModerationReport>}
 */
export function upholdReport({ reportId, actions }) {
  return apiClient.post(encodePath`/moderation/reports/${reportId}/uphold`, { actions });
}

/** @returns {Promise<PageSuspensionResponse>} */
export function listSuspensions(cursor) {
  return apiClient.get("/moderation/suspensions", { params: { cursor } });
}

export function liftSuspension(userId) {
  return apiClient.delete(encodePath`/moderation/suspensions/${userId}`);
}
