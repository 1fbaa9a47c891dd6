import apiClient, { getAuthorizationHeader } from "../lib/apiClient";

/** @import { AccountExport, CodeCredentials, SessionResponse, UserResponse, UserUpdate, VerifyRequest } from "../lib/apiTypes" */

/** @param {string} email */
export function requestSignInCode(email) {
  return apiClient.post("/auth/code", { email });
}

/**
 * @param {VerifyRequest} request
 * @returns {Promise<SessionResponse>}
 */
export function verifySignInCode(request) {
  return apiClient.post("/auth/verify", request);
}

/** @returns {Promise<SessionResponse>} */
export function refreshSession() {
  return apiClient.post("/auth/refresh");
}

/** It also succeeds if `token` has expired or is already revoked. */
export async function revokeSession(token) {
  const headers = { Authorization: getAuthorizationHeader(token) };
  try {
    await apiClient.post("/auth/sign-out", undefined, { headers });
  } catch (error) {
    if (error.code !== "unauthenticated") throw error;
  }
}

/** @returns {Promise<UserResponse>} */
export function getCurrentUser() {
  return apiClient.get("/me");
}

/**
 * @param {UserUpdate} update
 * @returns {Promise<UserResponse>}
 */
export function updateCurrentUser(update) {
  return apiClient.patch("/me", update);
}

/** @returns {Promise<AccountExport>} */
export function exportAccount() {
  return apiClient.get("/me/export");
}

export function deleteAccount() {
  return apiClient.delete("/me");
}

/**
 * @param {CodeCredentials} credentials
 * @returns {Promise<AccountExport>}
 */
export function exportSuspendedAccount(credentials) {
  return apiClient.post("/suspended-account/export", credentials);
}

/** @param {CodeCredentials} credentials */
export function deleteSuspendedAccount(credentials) {
  return apiClient.post("/suspended-account/delete", credentials);
}
