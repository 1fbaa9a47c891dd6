import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAdapters } from "../adapters/AdapterContext";
import { setLocationPermission, setPosition, usePositionStore } from "../stores/positionStore";

/** Keeps the position current while permission is granted. It never prompts. */
export default function usePositionTracking() {
  const { location, crashReporter } = useAdapters();
  const isPermissionGranted = usePositionStore((state) => state.isPermissionGranted);

  useEffect(() => {
    function readPermission() {
      location.getPermission().then(setLocationPermission, crashReporter.reportError);
    }
    readPermission();
    return focusManager.subscribe((isInForeground) => isInForeground && readPermission());
  }, [location, crashReporter]);

  useEffect(() => {
    if (!isPermissionGranted) return;
    // The watch is rejected while the phone's location services are off.
    const watch = location.watchPosition(setPosition).catch(() => setPosition(null));
    return () => {
      watch.then((subscription) => subscription?.remove());
    };
  }, [location, isPermissionGranted]);
}
