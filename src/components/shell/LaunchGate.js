import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { fontAssets } from "../../constants/fontAssets";
import useConnectivityMonitor from "../../hooks/useConnectivityMonitor";
import usePositionTracking from "../../hooks/usePositionTracking";
import useSessionPersistence from "../../hooks/useSessionPersistence";
import useSessionRevocation from "../../hooks/useSessionRevocation";
import useTokenRefresh from "../../hooks/useTokenRefresh";

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until local state has loaded. It never waits for the network. */
export default function LaunchGate({ children }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useSessionPersistence();
  useConnectivityMonitor();
  useTokenRefresh();
  useSessionRevocation();
  usePositionTracking();

  const isReady = (areFontsLoaded || Boolean(fontError)) && isSessionRestored;
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}
