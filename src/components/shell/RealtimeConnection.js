import useNegotiationSync from "../../hooks/useNegotiationSync";
import usePushNotifications from "../../hooks/usePushNotifications";
import useRealtimeRefetch from "../../hooks/useRealtimeRefetch";
import useRealtimeSession from "../../hooks/useRealtimeSession";

/** Runs everything that depends on the WebSocket. It renders nothing. */
export default function RealtimeConnection() {
  useRealtimeSession();
  useRealtimeRefetch();
  useNegotiationSync();
  usePushNotifications();
  return null;
}
