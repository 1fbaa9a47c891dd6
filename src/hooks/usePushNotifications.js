import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useAdapters } from "../adapters/AdapterContext";
import {
  isEventOnScreen,
  isNotificationScreen,
  openNotificationScreen,
} from "../navigation/notificationRoutes";
import { useAuthStore } from "../stores/authStore";
import { showToast } from "../stores/toastStore";
import { useMarkNotificationReadMutation } from "./useNotifications";

/** Presents each push and opens it on a press. Call it outside the navigators. */
export default function usePushNotifications() {
  const { pushService, crashReporter } = useAdapters();
  const navigation = useNavigation();
  const token = useAuthStore((state) => state.token);
  const { mutate: markRead } = useMarkNotificationReadMutation();

  function openNotification(notification) {
    markRead(notification.id);
    if (!isNotificationScreen(navigation.getCurrentRoute(), notification)) {
      openNotificationScreen(navigation, notification);
    }
  }

  const handlePress = useEffectEvent(openNotification);

  const handleNotification = useEffectEvent(async (notification) => {
    if (isEventOnScreen(navigation.getCurrentRoute(), notification)) {
      markRead(notification.id);
    } else if ((await pushService.getPermission()) === "granted") {
      await pushService.presentNotification(notification);
    } else {
      const action = { label: "View", onPress: () => openNotification(notification) };
      showToast(notification.title, { tone: "info", action });
    }
  });

  useEffect(() => {
    const { reportError } = crashReporter;
    if (!token) {
      pushService.dismissNotifications().catch(reportError);
      return;
    }
    pushService.register(token).catch(reportError);
    const unsubscribeFunctions = [
      pushService.onNotification((item) => handleNotification(item).catch(reportError)),
      pushService.onNotificationPress((item) => handlePress(item)),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [token, pushService, crashReporter]);
}
