import { create } from "zustand";

export const useConnectivityStore = create(() => ({
  isNetworkConnected: true,
  /** Whether the API answered the most recent request. */
  isServerReachable: true,
}));

export function useIsOffline() {
  return useConnectivityStore((state) => !state.isNetworkConnected || !state.isServerReachable);
}
