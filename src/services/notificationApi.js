import apiClient from "../lib/apiClient";
import encodePath from "../lib/encodePath";
import { subscribeToFrames } from "./realtimeClient";

/** @import { NotificationResponse, PageNotificationResponse, UnreadCountResponse } from "../lib/apiTypes" */

/** @returns {Promise<PageNotificationResponse>} */
export function listNotifications(cursor) {
  return apiClient.get("/notifications", { params: { cursor } });
}

/** @returns {Promise<UnreadCountResponse>} */
export function getUnreadCount() {
  return apiClient.get("/notifications/unread-count");
}

/** @returns {Promise<NotificationResponse>} */
export function markNotificationRead(notificationId) {
  return apiClient.post(encodePath`/notifications/${notificationId}/read`);
}

export function markAllNotificationsRead() {
  return apiClient.post("/notifications/read-all");
}

/** @param {(notification: NotificationResponse) => void} listener */
export function subscribeToNotifications(listener) {
  return subscribeToFrames((frame) => {
    if (frame.type === "notification.new") listener(frame.notification);
  });
}
