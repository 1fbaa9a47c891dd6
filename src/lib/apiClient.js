import { create, isCancel } from "axios";
import { clearRefusedToken, useAuthStore } from "../stores/authStore";
import { useConnectivityStore } from "../stores/connectivityStore";
import ApiError from "./ApiError";

const REQUEST_TIMEOUT_MS = 15_000;

/** Requests resolve with the response body and reject with an ApiError. */
const apiClient = create({
  baseURL: process.env.EXPO_PUBLIC_API_URL,
  timeout: REQUEST_TIMEOUT_MS,
  // Serialize arrays as `style=rock&style=jazz`.
  paramsSerializer: { indexes: null },
});

export function getAuthorizationHeader(token = useAuthStore.getState().token) {
  return token ? `Bearer ${token}` : undefined;
}

function authorizeRequest(config) {
  config.headers.Authorization ??= getAuthorizationHeader();
  return config;
}

function unwrapResponse(response) {
  useConnectivityStore.setState({ isServerReachable: true });
  return response.data;
}

function throwApiError(error) {
  if (isCancel(error)) throw error;

  const { response, config } = error;
  const isServerReachable = Boolean(response?.data?.code);
  useConnectivityStore.setState({ isServerReachable });
  if (!isServerReachable) {
    throw new ApiError({
      code: "server_unreachable",
      message: "We can't reach Earshot. Check your connection and try again.",
    });
  }

  // A late refusal of an earlier token must not end the current session.
  if (response.status === 401 && config.headers.Authorization === getAuthorizationHeader()) {
    clearRefusedToken();
  }
  throw new ApiError({ ...response.data, status: response.status });
}

apiClient.interceptors.request.use(authorizeRequest);
apiClient.interceptors.response.use(unwrapResponse, throwApiError);

/** Returns the absolute form of a URL in a response, such as `photoUrl`. */
export function resolveApiUrl(url) {
  return apiClient.getUri({ url });
}

export default apiClient;
