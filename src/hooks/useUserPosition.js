import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAdapters } from "../adapters/AdapterContext";
import { setLocationPermission, setPosition, usePositionStore } from "../stores/positionStore";
import { calculateDistanceKm } from "../utils/geography";

const POSITION_TIMEOUT_MS = 8000;
const PRECISE_POSITION_TIMEOUT_MS = 15_000;

const ERROR_MESSAGES = {
  permission_denied: "Earshot doesn't have permission to use your location.",
  permission_blocked: "Location is turned off for Earshot in your phone's settings.",
  position_unavailable: "We couldn't find your location.",
};

class LocationError extends Error {
  /** @param {keyof typeof ERROR_MESSAGES} code */
  constructor(code) {
    super(ERROR_MESSAGES[code]);
    this.name = "LocationError";
    this.code = code;
  }
}

/** Keeps the position current while permission is granted. It never prompts. */
export function usePositionTracking() {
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

/** Returns the latest position, or null without permission or a fix. */
export function useUserPosition() {
  return usePositionStore((state) => state.position);
}

/** Returns the user's distance from `point`, or null when either is unknown. */
export function useDistanceKm(point) {
  const position = useUserPosition();
  return position && point ? calculateDistanceKm(position, point) : null;
}

function getPositionWithTimeout(location, isPrecise) {
  let timeoutId;
  return new Promise((resolve, reject) => {
    const rejectAsUnavailable = () => reject(new LocationError("position_unavailable"));
    const timeoutMs = isPrecise ? PRECISE_POSITION_TIMEOUT_MS : POSITION_TIMEOUT_MS;
    timeoutId = setTimeout(rejectAsUnavailable, timeoutMs);
    location.getCurrentPosition({ isPrecise }).then(resolve, rejectAsUnavailable);
  }).finally(() => clearTimeout(timeoutId));
}

/** Returns a function that asks for permission and a fix. It rejects with a LocationError. */
export function useLocateUser() {
  const { location } = useAdapters();

  return async function locateUser({ isPrecise = false } = {}) {
    const permission = await location.requestPermission();
    setLocationPermission(permission);
    if (permission !== "granted") throw new LocationError(`permission_${permission}`);

    const position = await getPositionWithTimeout(location, isPrecise);
    setPosition(position);
    return position;
  };
}
