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

describe("with an API key", () => {
  beforeEach(() => {
    process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = "key";
    deviceCrashReporter.startReporting();
  });

  test("an error is reported", () => {
    const error = new Error("render failed");

    deviceCrashReporter.reportError(error);

    expect(Bugsnag.notify).toHaveBeenCalledWith(error);
  });

  test("delivery failures are not logged", () => {
    expect(Bugsnag.start.mock.lastCall[0]).toMatchObject({ apiKey: "key", logger: null });
  });
});
