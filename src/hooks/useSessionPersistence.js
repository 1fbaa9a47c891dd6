import { useIsRestoring } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useAdapters } from "../adapters/AdapterContext";
import { removePrivateQueries } from "../lib/queryClient";
import { setToken, subscribeToSignOut, useAuthStore } from "../stores/authStore";

export const TOKEN_STORAGE_KEY = "session-token";

/**
 * Restores the token from secure store, after the query cache, and saves each change. Returns true
 * once both are restored.
 */
export default function useSessionPersistence() {
  const { secureStore, crashReporter } = useAdapters();
  const isCacheRestoring = useIsRestoring();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    if (isCacheRestoring) return;
    secureStore
      .getItem(TOKEN_STORAGE_KEY)
      // The cache outlives the token if the app ends between sign-out and the next cache write.
      .then((token) => (token ? setToken(token) : removePrivateQueries()))
      .catch(crashReporter.reportError)
      .finally(() => setIsRestored(true));

    return useAuthStore.subscribe(({ token }, previous) => {
      if (token === previous.token) return;
      const write = token
        ? secureStore.setItem(TOKEN_STORAGE_KEY, token)
        : secureStore.removeItem(TOKEN_STORAGE_KEY);
      write.catch(crashReporter.reportError);
    });
  }, [isCacheRestoring, secureStore, crashReporter]);

  useEffect(() => subscribeToSignOut(removePrivateQueries), []);

  return isRestored;
}
