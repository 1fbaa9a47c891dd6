import { waitFor } from "@testing-library/react-native";
import { createNativeError } from "../../tests/support/native/expoModules";
import { secureStoreModule } from "../../tests/support/native/secureStore";

jest.unmock("expo-crypto");
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

const API_KEY = "0123456789abcdef0123456789abcdef";
const fetchMock = jest.fn();

/** Loads the adapter anew, because Bugsnag starts once per process. */
function startReporter(apiKey) {
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = apiKey;
  let crashReporter;
  jest.isolateModules(() => (crashReporter = require("./deviceCrashReporter").default));
  // Loading Expo installs its own `fetch`, and Bugsnag keeps the one that exists when it starts.
  global.fetch = fetchMock;
  crashReporter.startReporting();
  return crashReporter;
}

function getSentEvents() {
  return fetchMock.mock.calls.flatMap(([, { body }]) => JSON.parse(body).events ?? []);
}

function waitForSentEvent() {
  return waitFor(() => expect(getSentEvents()).not.toEqual([]));
}

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock.mockReset().mockResolvedValue({ ok: true, text: async () => "OK" });
});

test("without an API key nothing is sent", async () => {
  startReporter("").reportError(new Error("render failed"));
  await jest.runOnlyPendingTimersAsync();

  expect(fetchMock).not.toHaveBeenCalled();
});

test("a reported error is sent", async () => {
  startReporter(API_KEY).reportError(new Error("render failed"));

  await waitForSentEvent();
  expect(getSentEvents()).toMatchObject([{ exceptions: [{ message: "render failed" }] }]);
});

test("a failed delivery logs nothing", async () => {
  const consoleSpies = ["warn", "error"].map((level) => jest.spyOn(console, level));
  fetchMock.mockRejectedValue(new TypeError("Network request failed"));

  startReporter(API_KEY).reportError(new Error("render failed"));

  await waitForSentEvent();
  expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test("a keychain failure while Bugsnag reads its device id does not stop the launch", () => {
  jest.spyOn(console, "warn").mockImplementationOnce(() => {});
  secureStoreModule.getValueWithKeySync.mockImplementationOnce(() => {
    throw createNativeError("ERR_KEY_CHAIN", "User interaction is not allowed.");
  });

  expect(() => startReporter(API_KEY)).not.toThrow();
});
