import { useMutation, useQuery } from "@tanstack/react-query";
import * as notificationApi from "../services/notificationApi";
import { useUserId } from "../stores/authStore";
import usePagedQuery from "./usePagedQuery";

export const NOTIFICATIONS_KEY = ["notifications"];

export function useNotificationsQuery() {
  const userId = useUserId();
  return usePagedQuery({
    queryKey: [...NOTIFICATIONS_KEY, "list", userId],
    fetchPage: notificationApi.listNotifications,
  });
}

export function useUnreadNotificationCount() {
  const userId = useUserId();
  const { data } = useQuery({
    queryKey: [...NOTIFICATIONS_KEY, "unreadCount", userId],
    queryFn: notificationApi.getUnreadCount,
    enabled: userId !== null,
  });
  return data?.unreadCount ?? 0;
}

/** A failure shows no toast: the notification still opens, and stays unread. */
export function useMarkNotificationReadMutation() {
  return useMutation({
    mutationFn: notificationApi.markNotificationRead,
    meta: { invalidates: [NOTIFICATIONS_KEY], showsErrorInline: true },
  });
}

export function useMarkAllNotificationsReadMutation() {
  return useMutation({
    mutationFn: notificationApi.markAllNotificationsRead,
    meta: { invalidates: [NOTIFICATIONS_KEY] },
  });
}
