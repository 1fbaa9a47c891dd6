import { useQuery } from "@tanstack/react-query";
import { useAdapters } from "../adapters/AdapterContext";
import { revokeSession } from "../services/accountApi";

export const UNREVOKED_TOKEN_STORAGE_KEY = "unrevoked-token";

async function revokeStoredToken(secureStore) {
  const token = await secureStore.getItem(UNREVOKED_TOKEN_STORAGE_KEY);
  if (token) {
    await revokeSession(token);
    await secureStore.removeItem(UNREVOKED_TOKEN_STORAGE_KEY);
  }
  return null;
}

/**
 * Revokes the token that a sign-out stored. It runs as a query, so that it repeats after the
 * sign-out mutation, at launch, on foreground and on reconnection.
 */
export default function useSessionRevocation() {
  const { secureStore } = useAdapters();
  useQuery({
    queryKey: ["sessionRevocation"],
    queryFn: () => revokeStoredToken(secureStore),
    notifyOnChangeProps: [],
    meta: { isPublic: true },
  });
}
