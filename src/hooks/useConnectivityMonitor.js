import * as NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { probeServer } from "../services/healthApi";
import { useConnectivityStore, useIsOffline } from "../stores/connectivityStore";

const PROBE_INTERVAL_MS = 5000;

// By default NetInfo polls a Google server on iOS. The API's own responses show reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tracks connectivity, and makes queries refetch on reconnection and on foreground. */
export default function useConnectivityMonitor() {
  const isOffline = useIsOffline();
  const shouldProbe = useConnectivityStore(
    (state) => state.isNetworkConnected && !state.isServerReachable,
  );

  useEffect(() => {
    const appStateSubscription = AppState.addEventListener("change", (appState) =>
      focusManager.setFocused(appState === "active"),
    );
    const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) =>
      useConnectivityStore.setState({ isNetworkConnected: isConnected !== false }),
    );
    return () => {
      appStateSubscription.remove();
      removeNetworkListener();
    };
  }, []);

  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);

  useEffect(() => {
    if (!shouldProbe) return;
    const intervalId = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [shouldProbe]);
}
