import { renderHook } from "@testing-library/react-native";
import createFakePushService from "../../dev/fakes/createFakePushService";
import createProviders from "../../tests/support/createProviders";
import { useAskNotificationPermission } from "./useNotificationPermission";

function askPermission(pushService, reportError = jest.fn()) {
  const adapters = { pushService, crashReporter: { reportError } };
  return renderHook(useAskNotificationPermission, {
    wrapper: createProviders(adapters),
  }).result.current();
}

test("a declined prompt is not repeated", async () => {
  const pushService = createFakePushService({ promptResult: "requestable" });

  await askPermission(pushService);
  await askPermission(pushService);

  expect(pushService.promptCount).toBe(1);
});

test.each(["granted", "blocked"])("a %s permission shows no prompt", async (permission) => {
  const pushService = createFakePushService({ permission });

  await askPermission(pushService);

  expect(pushService.promptCount).toBe(0);
});

test("a failed prompt is reported and does not fail the caller", async () => {
  const error = new Error("The native module failed");
  const pushService = {
    ...createFakePushService(),
    requestPermission: () => Promise.reject(error),
  };
  const reportError = jest.fn();

  await askPermission(pushService, reportError);

  expect(reportError).toHaveBeenCalledWith(error);
});
