import { renderHook, waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";
import createProviders from "../../tests/support/createProviders";
import useLocateUser from "../hooks/useLocateUser";
import usePositionTracking from "../hooks/usePositionTracking";
import { useUserPosition } from "../hooks/useUserPosition";
import deviceLocation from "./deviceLocation";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const ADAPTERS = { location: deviceLocation, crashReporter: { reportError: jest.fn() } };
const FRESH_FIX = { coords: { latitude: 30, longitude: -97, accuracy: 5 } };
const CACHED_FIX = { coords: { latitude: 31, longitude: -98, accuracy: 80 } };

function renderWithAdapters(useHook) {
  return renderHook(useHook, { wrapper: createProviders(ADAPTERS) });
}

function locateUser(options) {
  return renderWithAdapters(useLocateUser).result.current(options);
}

function useTrackedPosition() {
  usePositionTracking();
  return useUserPosition();
}

beforeEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(CACHED_FIX);
  Location.getCurrentPositionAsync.mockResolvedValue(FRESH_FIX);
});

test("a recent cached fix answers at once", async () => {
  expect(await locateUser()).toEqual({ lat: 31, lng: -98, accuracyMeters: 80 });
});

test("a precise request takes a fresh fix", async () => {
  expect(await locateUser({ isPrecise: true })).toEqual({ lat: 30, lng: -97, accuracyMeters: 5 });
});

test.each([
  [true, "permission_denied"],
  [false, "permission_blocked"],
])("a refusal with canAskAgain=%s rejects with %s", async (canAskAgain, code) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  await expect(locateUser()).rejects.toMatchObject({ code });
});

test("a native failure rejects with position_unavailable", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockRejectedValue(new Error("Location settings unsatisfied"));

  await expect(locateUser()).rejects.toMatchObject({ code: "position_unavailable" });
});

test("a fix that never arrives times out within 10 seconds", async () => {
  jest.useFakeTimers();
  Location.getLastKnownPositionAsync.mockReturnValue(new Promise(() => {}));
  const handleError = jest.fn();

  locateUser().catch(handleError);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(handleError).toHaveBeenCalledWith(
    expect.objectContaining({ code: "position_unavailable" }),
  );
});

test("tracking follows the position without prompting", async () => {
  Location.watchPositionAsync.mockImplementation(async (options, onLocation) => {
    onLocation(FRESH_FIX);
    return { remove: jest.fn() };
  });

  const { result } = renderWithAdapters(useTrackedPosition);

  await waitFor(() => expect(result.current).toMatchObject({ lat: 30, lng: -97 }));
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
