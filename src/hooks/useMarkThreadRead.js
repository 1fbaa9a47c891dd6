import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { markThreadRead } from "../services/negotiationApi";
import { useIsOffline } from "../stores/connectivityStore";
import { BOOKINGS_KEY } from "./useApplications";
import useIsAppActive from "./useIsAppActive";
import { NOTIFICATIONS_KEY } from "./useNotifications";

/** Reports `sequenceNumber` as read while the calling screen is in front of the user. */
export default function useMarkThreadRead(applicationId, sequenceNumber) {
  const isScreenFocused = useIsFocused();
  const isAppActive = useIsAppActive();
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
