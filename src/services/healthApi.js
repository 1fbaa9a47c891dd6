import apiClient from "../lib/apiClient";

/** Sends a request only so that the API client records whether the server is reachable. */
export async function probeServer() {
  await Promise.allSettled([apiClient.get("/health")]);
}
