import { subscribeToNotifications } from "../../src/services/notificationApi";
import { showToast } from "../../src/stores/toastStore";
import createEmitter from "../../src/utils/createEmitter";

/**
 * Records sends and fires callbacks. A send is a `sendNotification` call or a notification from the
 * server. A toast replaces the system banner, and `promptResult` answers the permission prompt.
 */
export default function createFakePushService({
  permission = "requestable",
  promptResult = "granted",
} = {}) {
  const notificationEmitter = createEmitter();
  const pressEmitter = createEmitter();

  const pushService = {
    registeredTokens: [],
    sentNotifications: [],
    presentedNotifications: [],
    promptCount: 0,

    async register(token) {
      pushService.registeredTokens.push(token);
    },

    onNotification(listener) {
      const unsubscribeFunctions = [
        notificationEmitter.subscribe(listener),
        subscribeToNotifications(pushService.sendNotification),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },

    async presentNotification(notification) {
      pushService.presentedNotifications.push(notification);
      showToast(`Push: ${notification.title}`, {
        tone: "info",
        action: { label: "Open", onPress: () => pressEmitter.emit(notification) },
      });
    },

    onNotificationPress: pressEmitter.subscribe,

    async dismissNotifications() {
      pushService.presentedNotifications = [];
    },

    getPermission: async () => permission,

    async requestPermission() {
      pushService.promptCount += 1;
      permission = promptResult;
      return permission;
    },

    setPermission(nextPermission) {
      permission = nextPermission;
    },

    sendNotification(notification) {
      pushService.sentNotifications.push(notification);
      notificationEmitter.emit(notification);
    },
  };
  return pushService;
}
