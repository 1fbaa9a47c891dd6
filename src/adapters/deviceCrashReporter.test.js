import Bugsnag from "@bugsnag/expo";
import deviceCrashReporter from "./deviceCrashReporter";

jest.mock("@bugsnag/expo", () => {
  const start = jest.fn();
  return { start, notify: jest.fn(), isStarted: () => start.mock.calls.length > 0 };
});

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = "";
});

test("without an API key nothing is reported", () => {
  deviceCrashReporter.startReporting();
  deviceCrashReporter.reportError(new Error("render failed"));

  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

test("with an API key errors are reported and delivery failures are not logged", () => {
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = "key";
  const error = new Error("render failed");

  deviceCrashReporter.startReporting();
  deviceCrashReporter.reportError(error);

  expect(Bugsnag.start).toHaveBeenCalledWith(
    expect.objectContaining({ apiKey: "key", logger: null }),
  );
  expect(Bugsnag.notify).toHaveBeenCalledWith(error);
});
