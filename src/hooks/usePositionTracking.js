import { useEffect } from "react";
import { useAdapters } from "../adapters/AdapterContext";
import { setLocationPermission, setPosition, usePositionStore } from "../stores/positionStore";
import useIsAppActive from "./useIsAppActive";

/**
 * Keeps the position current while permission is granted. It never prompts. It restarts on
 * foreground, which covers a change in the phone's Settings.
 */
export default function usePositionTracking() {
  const { location, crashReporter } = useAdapters();
  const isPermissionGranted = usePositionStore((state) => state.isPermissionGranted);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isAppActive) {
      location.getPermission().then(setLocationPermission, crashReporter.reportError);
    }
  }, [location, crashReporter, isAppActive]);

  useEffect(() => {
    if (!isPermissionGranted || !isAppActive) return;
    // The watch is rejected while the phone's location services are off.
    const watch = location.watchPosition(setPosition).catch(() => setPosition(null));
    return () => {
      watch.then((subscription) => subscription?.remove());
    };
  }, [location, isPermissionGranted, isAppActive]);
}
