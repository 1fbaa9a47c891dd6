import { useEffect } from "react";
import { AppState } from "react-native";
import {
  connectRealtime,
  disconnectRealtime,
  reconnectRealtime,
  subscribeToFrames,
} from "../services/realtimeClient";
import { clearRefusedToken, useAuthStore } from "../stores/authStore";
import { useConnectivityStore } from "../stores/connectivityStore";

/** The system can drop a suspended app's connection without a close event. */
function reconnectAfterBackground() {
  let wasInBackground = false;
  return AppState.addEventListener("change", (appState) => {
    if (appState === "background") wasInBackground = true;
    if (appState === "active" && wasInBackground) {
      wasInBackground = false;
      reconnectRealtime();
    }
  });
}

/** Keeps the WebSocket connected while the user is signed in and the phone has a network. */
export default function useRealtimeSession() {
  const token = useAuthStore((state) => state.token);
  const isNetworkConnected = useConnectivityStore((state) => state.isNetworkConnected);

  useEffect(() => {
    if (!token) return;
    if (isNetworkConnected) connectRealtime(token);
    const appStateSubscription = reconnectAfterBackground();
    const unsubscribe = subscribeToFrames((frame) => {
      if (frame.type === "error" && frame.code === "unauthenticated") clearRefusedToken();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      disconnectRealtime();
    };
  }, [token, isNetworkConnected]);
}
