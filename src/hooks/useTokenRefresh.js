import { useQuery } from "@tanstack/react-query";
import { milliseconds } from "date-fns/milliseconds";
import { refreshSession } from "../services/accountApi";
import { setToken, useAuthStore, useUserId } from "../stores/authStore";

// A token lasts 30 days, so it is renewed once it is a week old.
const REFRESH_THRESHOLD_MS = milliseconds({ days: 23 });
const CHECK_INTERVAL_MS = milliseconds({ hours: 1 });

async function refreshTokenIfDue() {
  const { token, expiresAtMs } = useAuthStore.getState();
  if (token && expiresAtMs - Date.now() < REFRESH_THRESHOLD_MS) {
    const session = await refreshSession();
    const isSameSession = useAuthStore.getState().token === token;
    if (isSameSession) setToken(session.token);
  }
  return null;
}

/** Runs as a query, so that it repeats at launch, on foreground and on reconnection. */
export default function useTokenRefresh() {
  const userId = useUserId();
  useQuery({
    queryKey: ["tokenRefresh", userId],
    queryFn: refreshTokenIfDue,
    enabled: userId !== null,
    refetchInterval: CHECK_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}
