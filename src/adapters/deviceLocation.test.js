import { act, renderHook, waitFor } from "@testing-library/react-native";
import createProviders from "../../tests/support/createProviders";
import { createNativeError, PERMISSION_RESPONSES } from "../../tests/support/native/expoModules";
import { buildNativeLocation, locationModule } from "../../tests/support/native/location";
import useLocateUser from "../hooks/useLocateUser";
import usePositionTracking from "../hooks/usePositionTracking";
import { useUserPosition } from "../hooks/useUserPosition";
import deviceLocation from "./deviceLocation";

const ADAPTERS = { location: deviceLocation, crashReporter: { reportError: jest.fn() } };
const FRESH_POSITION = { lat: 30, lng: -97, accuracyMeters: 5 };
const CACHED_POSITION = { lat: 31, lng: -98, accuracyMeters: 80 };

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

async function startTracking() {
  const hook = renderWithAdapters(useTrackedPosition);
  await waitFor(() => expect(locationModule.watchPositionImplAsync).toHaveBeenCalled());
  const [watchId] = locationModule.watchPositionImplAsync.mock.lastCall;
  return { ...hook, watchId };
}

beforeEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
  locationModule.getLastKnownPositionAsync.mockResolvedValue(buildNativeLocation(CACHED_POSITION));
  locationModule.getCurrentPositionAsync.mockResolvedValue(buildNativeLocation(FRESH_POSITION));
});

test("a recent cached fix answers at once", async () => {
  expect(await locateUser()).toEqual(CACHED_POSITION);
});

test("a precise request takes a fresh fix", async () => {
  expect(await locateUser({ isPrecise: true })).toEqual(FRESH_POSITION);
});

test.each([
  ["denied", "permission_denied"],
  ["permanentlyDenied", "permission_blocked"],
])("a %s permission rejects with %s", async (responseName, code) => {
  const response = PERMISSION_RESPONSES[responseName];
  locationModule.requestForegroundPermissionsAsync.mockResolvedValue(response);

  await expect(locateUser()).rejects.toMatchObject({ code });
});

test.each([
  ["a cancelled prompt to turn location on", "ERR_LOCATION_SETTINGS_UNSATISFIED"],
  ["a failed fix", "ERR_LOCATION_UNAVAILABLE"],
])("%s rejects with position_unavailable", async (cause, nativeCode) => {
  locationModule.getLastKnownPositionAsync.mockResolvedValue(null);
  locationModule.getCurrentPositionAsync.mockRejectedValue(createNativeError(nativeCode, cause));

  await expect(locateUser()).rejects.toMatchObject({ code: "position_unavailable" });
});

test("a fix that never arrives times out within 10 seconds", async () => {
  jest.useFakeTimers();
  locationModule.getLastKnownPositionAsync.mockReturnValue(new Promise(() => {}));
  const handleError = jest.fn();

  locateUser().catch(handleError);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(handleError).toHaveBeenCalledWith(
    expect.objectContaining({ code: "position_unavailable" }),
  );
});

test("tracking follows the position without prompting", async () => {
  const { result, watchId } = await startTracking();
  const location = buildNativeLocation(FRESH_POSITION);

  act(() => locationModule.emit("Expo.locationChanged", { watchId, location }));

  expect(result.current).toEqual(FRESH_POSITION);
  expect(locationModule.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("the end of tracking stops the native watch", async () => {
  const { unmount, watchId } = await startTracking();

  unmount();

  await waitFor(() => expect(locationModule.removeWatchAsync).toHaveBeenCalledWith(watchId));
});
