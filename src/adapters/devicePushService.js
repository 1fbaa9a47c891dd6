import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { subscribeToNotifications } from "../services/notificationApi";
import { connectRealtime } from "../services/realtimeClient";

const CHANNEL_ID = "activity";

// Without a handler, a notification is not shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/**
 * Ignores `status`, which Android 13 reports as "denied" even before the first prompt.
 *
 * @returns {"granted" | "requestable" | "blocked"} Only the phone's Settings can undo "blocked".
 */
function getPermissionState({ granted, canAskAgain }) {
  if (granted) return "granted";
  return canAskAgain ? "requestable" : "blocked";
}

/** Receives notifications over the app's own WebSocket and presents them as local notifications. */
export default {
  /** `token` is the session token, which is the only address that the server needs. */
  async register(token) {
    connectRealtime(token);
    if (Platform.OS === "android") {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: "Gigs and bookings",
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  },

  onNotification: subscribeToNotifications,

  async presentNotification(notification) {
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: {
        title: notification.title,
        body: notification.body,
        // iOS stores `data` as a property list, which cannot hold the null ids.
        data: { notificationJson: JSON.stringify(notification) },
      },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  /** Also reports the press that launched the app. */
  onNotificationPress(listener) {
    function reportResponse(response) {
      Notifications.clearLastNotificationResponse();
      const notificationJson = response.notification.request.content.data?.notificationJson;
      if (notificationJson) listener(JSON.parse(notificationJson));
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    return () => subscription.remove();
  },

  dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),

  getPermission: async () => getPermissionState(await Notifications.getPermissionsAsync()),

  requestPermission: async () => getPermissionState(await Notifications.requestPermissionsAsync()),
};
