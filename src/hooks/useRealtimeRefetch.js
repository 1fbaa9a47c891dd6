import { useEffect } from "react";
import { useThrottledCallback } from "use-debounce";
import queryClient from "../lib/queryClient";
import { subscribeToFrames } from "../services/realtimeClient";
import { BOOKINGS_KEY } from "./useApplications";
import { NOTIFICATIONS_KEY } from "./useNotifications";

// One booking action causes several events, which share one refetch.
const REFETCH_DELAY_MS = 150;

/** Refetches what an event has changed, and what the app missed while it was disconnected. */
export default function useRealtimeRefetch() {
  const refetchAllQueries = useThrottledCallback(
    () => queryClient.invalidateQueries(),
    REFETCH_DELAY_MS,
    { leading: false },
  );

  useEffect(() => {
    return subscribeToFrames((frame) => {
      switch (frame.type) {
        case "auth.ok":
        case "resync":
          return queryClient.invalidateQueries({ predicate: (query) => !query.meta?.isPublic });
        case "message.new":
          return queryClient.invalidateQueries({ queryKey: BOOKINGS_KEY });
        case "notification.new":
          return frame.notification.type === "message"
            ? queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY })
            : refetchAllQueries();
        case "proposal.new":
        case "agreement.updated":
          return refetchAllQueries();
      }
    });
  }, [refetchAllQueries]);
}
