import { waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { fakeSocketServer } from "../../tests/support/fakeSocket";
import { createNativeError, PERMISSION_RESPONSES } from "../../tests/support/native/expoModules";
import {
  channelModule,
  handlerModule,
  permissionModule,
  presenterModule,
  responseModule,
  schedulerModule,
} from "../../tests/support/native/notifications";
import { disconnectRealtime } from "../services/realtimeClient";
import devicePushService from "./devicePushService";

const NOTIFICATION = { id: "n1", title: "Cancelled", body: "A gig is off.", bandId: null };

/** Presents NOTIFICATION, and returns it as the system reports it. */
async function presentNativeNotification() {
  await devicePushService.presentNotification(NOTIFICATION);
  const [identifier, { data, ...text }] = schedulerModule.scheduleNotificationAsync.mock.lastCall;
  const payload = Platform.select({ ios: { data }, android: { dataString: JSON.stringify(data) } });
  return { request: { identifier, content: { ...text, ...payload } } };
}

afterEach(() => {
  disconnectRealtime();
  jest.clearAllMocks();
});

test("a registered device receives notifications from the socket", async () => {
  const listener = jest.fn();
  const unsubscribe = devicePushService.onNotification(listener);
  await devicePushService.register("token");

  await fakeSocketServer.replayFrames({ type: "notification.new", notification: NOTIFICATION });

  unsubscribe();
  expect(listener.mock.calls).toEqual([[NOTIFICATION]]);
});

test("a notification is presented at once, on Android in the registered channel", async () => {
  await devicePushService.register("token");
  const channelId = channelModule.setNotificationChannelAsync.mock.lastCall?.[0];

  await devicePushService.presentNotification(NOTIFICATION);

  expect(schedulerModule.scheduleNotificationAsync).toHaveBeenCalledWith(
    NOTIFICATION.id,
    expect.objectContaining({ title: NOTIFICATION.title, body: NOTIFICATION.body }),
    Platform.select({ ios: null, android: { type: "channel", channelId } }),
  );
});

test("a notification shows a banner while the app is in the foreground", async () => {
  const notification = await presentNativeNotification();

  handlerModule.emit("onHandleNotification", { id: NOTIFICATION.id, notification });

  await waitFor(() =>
    expect(handlerModule.handleNotificationAsync).toHaveBeenCalledWith(
      NOTIFICATION.id,
      expect.objectContaining({ shouldShowBanner: true }),
    ),
  );
});

test("a press reports its notification", async () => {
  const notification = await presentNativeNotification();
  const listener = jest.fn();
  const unsubscribe = devicePushService.onNotificationPress(listener);

  responseModule.emit("onDidReceiveNotificationResponse", { notification });

  unsubscribe();
  expect(listener.mock.calls).toEqual([[NOTIFICATION]]);
});

test("the press that launched the app is reported and cleared", async () => {
  const notification = await presentNativeNotification();
  responseModule.getLastNotificationResponse.mockReturnValueOnce({ notification });
  const listener = jest.fn();

  const unsubscribe = devicePushService.onNotificationPress(listener);

  unsubscribe();
  expect(listener.mock.calls).toEqual([[NOTIFICATION]]);
  expect(responseModule.clearLastNotificationResponse).toHaveBeenCalled();
});

test("dismissNotifications clears the notification centre", async () => {
  await devicePushService.dismissNotifications();

  expect(presenterModule.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test.each([
  ["granted", "granted"],
  ["undetermined", "requestable"],
  ["denied", "requestable"],
  ["permanentlyDenied", "blocked"],
])("a %s permission is %s", async (responseName, expectedPermission) => {
  permissionModule.getPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES[responseName]);
  permissionModule.requestPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES[responseName]);

  expect(await devicePushService.getPermission()).toBe(expectedPermission);
  expect(await devicePushService.requestPermission()).toBe(expectedPermission);
});

test("a failed presentation reaches the caller", async () => {
  const error = createNativeError("ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE", "Failed to schedule");
  schedulerModule.scheduleNotificationAsync.mockRejectedValueOnce(error);

  await expect(devicePushService.presentNotification(NOTIFICATION)).rejects.toBe(error);
});
