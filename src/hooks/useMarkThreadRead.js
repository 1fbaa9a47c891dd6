import { useIsFocused } from "@react-navigation/native";
import { focusManager, useMutation } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { markThreadRead } from "../services/negotiationApi";
import { useIsOffline } from "../stores/connectivityStore";
import { BOOKINGS_KEY } from "./useApplications";
import { NOTIFICATIONS_KEY } from "./useNotifications";

/** Reports `sequenceNumber` as read while the calling screen is in front of the user. */
export default function useMarkThreadRead(applicationId, sequenceNumber) {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOffline = useIsOffline();
  // A failure needs no message: the request repeats on reconnection and with the next entry.
  const { mutate } = useMutation({
    mutationFn: markThreadRead,
    meta: { invalidates: [BOOKINGS_KEY, NOTIFICATIONS_KEY], showsErrorInline: true },
  });
  const canReport = isScreenFocused && isAppActive && !isOffline;

  useEffect(() => {
    if (canReport && sequenceNumber) mutate({ applicationId, sequenceNumber });
  }, [canReport, applicationId, sequenceNumber, mutate]);
}
