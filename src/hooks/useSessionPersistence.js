import { useEffect, useState } from "react";
import { useAdapters } from "../adapters/AdapterContext";
import { removePrivateQueries } from "../lib/queryClient";
import { setToken, useAuthStore } from "../stores/authStore";

export const TOKEN_STORAGE_KEY = "session-token";

/** Restores the token from secure store and saves each change. Returns true once restored. */
export default function useSessionPersistence() {
  const { secureStore, crashReporter } = useAdapters();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    secureStore
      .getItem(TOKEN_STORAGE_KEY)
      .then((token) => token && setToken(token))
      .catch(crashReporter.reportError)
      .finally(() => setIsRestored(true));

    return useAuthStore.subscribe(({ token, userId }, previous) => {
      if (token === previous.token) return;
      if (previous.userId && previous.userId !== userId) removePrivateQueries();
      const write = token
        ? secureStore.setItem(TOKEN_STORAGE_KEY, token)
        : secureStore.removeItem(TOKEN_STORAGE_KEY);
      write.catch(crashReporter.reportError);
    });
  }, [secureStore, crashReporter]);

  return isRestored;
}
