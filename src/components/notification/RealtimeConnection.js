import useRealtimeSession from "../../hooks/useRealtimeSession";

/** Runs everything that depends on the WebSocket. It renders nothing. */
export default function RealtimeConnection() {
  useRealtimeSession();
  return null;
}
