import { useQuery } from "@tanstack/react-query";
import { useAdapters } from "../adapters/AdapterContext";
import queryClient from "../lib/queryClient";

const PERMISSION_KEY = ["notificationPermission"];

/** Refetches on foreground, which covers a change in the phone's Settings. */
export function useNotificationPermissionQuery() {
  const { pushService } = useAdapters();
  return useQuery({ queryKey: PERMISSION_KEY, queryFn: pushService.getPermission });
}

/**
 * Returns a function to call after an action that leads to notifications. It shows the system
 * prompt unless the user has already answered it, and never rejects.
 */
export function useAskNotificationPermission() {
  const { pushService, crashReporter } = useAdapters();

  return async function askNotificationPermission() {
    try {
      if ((await pushService.getPermission()) !== "undetermined") return;
      queryClient.setQueryData(PERMISSION_KEY, await pushService.requestPermission());
    } catch (error) {
      crashReporter.reportError(error);
    }
  };
}
