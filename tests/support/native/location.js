// jest-expo builds this native module from a mock that expo-location ships.
import locationModule from "expo-location/build/ExpoLocation";
import { PERMISSION_RESPONSES } from "./expoModules";

export { locationModule };

export function buildNativeLocation({ lat, lng, accuracyMeters }) {
  return { coords: { latitude: lat, longitude: lng, accuracy: accuracyMeters }, timestamp: 0 };
}

beforeEach(() => {
  locationModule.getForegroundPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES.granted);
  locationModule.requestForegroundPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES.granted);
});
