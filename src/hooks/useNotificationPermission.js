import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery } from "@tanstack/react-query";
import { useAdapters } from "../adapters/AdapterContext";
import queryClient from "../lib/queryClient";
import { openPhoneSettings } from "../services/externalApps";

const PERMISSION_KEY = ["notificationPermission"];
const PROMPT_STORAGE_KEY = "notification-prompt-shown";

async function showPermissionPrompt(pushService) {
  await AsyncStorage.setItem(PROMPT_STORAGE_KEY, "true");
  queryClient.setQueryData(PERMISSION_KEY, await pushService.requestPermission());
}

/** Refetches on foreground, which covers a change in the phone's Settings. */
export function useNotificationPermission() {
  const { pushService, crashReporter } = useAdapters();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: pushService.getPermission,
  });

  function enableNotifications() {
    if (permission === "blocked") return openPhoneSettings();
    return showPermissionPrompt(pushService).catch(crashReporter.reportError);
  }

  return { permission, enableNotifications };
}

/**
 * Returns a function to call after an action that leads to notifications. It shows the system
 * prompt at most once per installation, and never rejects.
 */
export function useAskNotificationPermission() {
  const { pushService, crashReporter } = useAdapters();

  async function promptIfFirstTime() {
    if (await AsyncStorage.getItem(PROMPT_STORAGE_KEY)) return;
    const permission = await pushService.getPermission();
    if (permission === "requestable") await showPermissionPrompt(pushService);
  }

  return () => promptIfFirstTime().catch(crashReporter.reportError);
}
