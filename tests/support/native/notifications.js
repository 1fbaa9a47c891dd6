import { installExpoModule, PERMISSION_RESPONSES } from "./expoModules";

// jest-expo has the package's other native modules.
installExpoModule("ExpoNotificationChannelGroupManager", {});

export const channelModule = installExpoModule("ExpoNotificationChannelManager", {
  setNotificationChannelAsync: jest.fn(),
});

export const handlerModule = installExpoModule("ExpoNotificationsHandlerModule", {
  handleNotificationAsync: jest.fn(),
});

export const permissionModule = installExpoModule("ExpoNotificationPermissionsModule", {
  getPermissionsAsync: jest.fn(async () => PERMISSION_RESPONSES.undetermined),
  requestPermissionsAsync: jest.fn(),
});

export const presenterModule = installExpoModule("ExpoNotificationPresenter", {
  dismissAllNotificationsAsync: jest.fn(),
});

export const responseModule = installExpoModule("ExpoNotificationsEmitter", {
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
});

export const schedulerModule = installExpoModule("ExpoNotificationScheduler", {
  scheduleNotificationAsync: jest.fn(),
});
