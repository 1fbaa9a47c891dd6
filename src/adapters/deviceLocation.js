import * as Location from "expo-location";

/**
 * @typedef {{lat: number, lng: number, accuracyMeters: number | null}} Position
 * @typedef {"granted" | "denied" | "blocked"} Permission Only Settings can lift `blocked`.
 */

const MAX_CACHED_POSITION_AGE_MS = 60_000;
const WATCH_DISTANCE_METERS = 25;

/** @returns {Permission} */
function convertToPermission({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "denied" : "blocked";
}

/** @returns {Position} */
function convertToPosition({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
}

export default {
  /** Reads the permission without prompting. */
  async getPermission() {
    return convertToPermission(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    return convertToPermission(await Location.requestForegroundPermissionsAsync());
  },

  /** May never settle when the phone gets no fix. */
  async getCurrentPosition({ isPrecise }) {
    const cachedLocation = isPrecise
      ? null
      : await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS });
    const accuracy = isPrecise ? Location.Accuracy.High : Location.Accuracy.Balanced;
    return convertToPosition(
      cachedLocation ?? (await Location.getCurrentPositionAsync({ accuracy })),
    );
  },

  /** @returns {Promise<{remove: Function}>} */
  watchPosition(onPosition) {
    return Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.Balanced,
        distanceInterval: WATCH_DISTANCE_METERS,
        mayShowUserSettingsDialog: false,
      },
      (location) => onPosition(convertToPosition(location)),
    );
  },
};
