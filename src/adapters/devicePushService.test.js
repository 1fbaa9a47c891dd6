import NotificationChannelManager from "expo-notifications/build/NotificationChannelManager";
import NotificationPermissionsModule from "expo-notifications/build/NotificationPermissionsModule";
import NotificationScheduler from "expo-notifications/build/NotificationScheduler";
import NotificationsEmitterModule from "expo-notifications/build/NotificationsEmitterModule";
import { DeviceEventEmitter, Platform } from "react-native";
import { fakeSocketServer } from "../../tests/support/fakeSocket";
import { disconnectRealtime } from "../services/realtimeClient";
import devicePushService from "./devicePushService";

jest.mock("expo", () => ({ isRunningInExpoGo: () => false }));
jest.mock("expo-notifications/build/NotificationChannelGroupManager", () => ({}));
jest.mock("expo-notifications/build/NotificationChannelManager", () => ({
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock("expo-notifications/build/NotificationPermissionsModule", () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock("expo-notifications/build/NotificationScheduler", () => ({
  scheduleNotificationAsync: jest.fn(),
}));
jest.mock("expo-notifications/build/NotificationsEmitterModule", () => ({
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const NOTIFICATION = { id: "n1", title: "Cancelled", body: "A gig is off.", bandId: null };

/** Returns the response that the system reports for a press on a presented NOTIFICATION. */
async function buildPressResponse() {
  await devicePushService.presentNotification(NOTIFICATION);
  const [, content] = NotificationScheduler.scheduleNotificationAsync.mock.lastCall;
  return { notification: { request: { content } } };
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
  const channelId = NotificationChannelManager.setNotificationChannelAsync.mock.lastCall?.[0];

  await devicePushService.presentNotification(NOTIFICATION);

  expect(NotificationScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    NOTIFICATION.id,
    expect.objectContaining({ title: NOTIFICATION.title, body: NOTIFICATION.body }),
    Platform.select({ ios: null, android: { type: "channel", channelId } }),
  );
});

test("a press reports its notification", async () => {
  const listener = jest.fn();
  const unsubscribe = devicePushService.onNotificationPress(listener);

  DeviceEventEmitter.emit("onDidReceiveNotificationResponse", await buildPressResponse());

  unsubscribe();
  expect(listener.mock.calls).toEqual([[NOTIFICATION]]);
});

test("the press that launched the app is reported and cleared", async () => {
  const response = await buildPressResponse();
  NotificationsEmitterModule.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();

  const unsubscribe = devicePushService.onNotificationPress(listener);

  unsubscribe();
  expect(listener.mock.calls).toEqual([[NOTIFICATION]]);
  expect(NotificationsEmitterModule.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "requestable"],
  [{ status: "denied", granted: false, canAskAgain: true }, "requestable"],
  [{ status: "denied", granted: false, canAskAgain: false }, "blocked"],
])("the permission response %j is %s", async (response, expectedPermission) => {
  NotificationPermissionsModule.getPermissionsAsync.mockResolvedValue(response);
  NotificationPermissionsModule.requestPermissionsAsync.mockResolvedValue(response);

  expect(await devicePushService.getPermission()).toBe(expectedPermission);
  expect(await devicePushService.requestPermission()).toBe(expectedPermission);
});

test("a failed presentation reaches the caller", async () => {
  NotificationScheduler.scheduleNotificationAsync.mockRejectedValueOnce(new Error("not scheduled"));

  await expect(devicePushService.presentNotification(NOTIFICATION)).rejects.toThrow(
    "not scheduled",
  );
});
