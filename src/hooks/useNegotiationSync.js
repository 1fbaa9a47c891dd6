import { useEffect } from "react";
import { useAdapters } from "../adapters/AdapterContext";
import { startMessageOutbox } from "../services/messageOutbox";
import { subscribeToFrames } from "../services/realtimeClient";
import { useUserId } from "../stores/authStore";
import { addMessageToTimeline } from "./useNegotiations";

function handleFrame(frame) {
  if (frame.type === "message.new") addMessageToTimeline(frame.message);
}

/** Sends and receives the signed-in user's messages, whichever screen is open. */
export default function useNegotiationSync() {
  const userId = useUserId();
  const { crashReporter } = useAdapters();

  useEffect(() => subscribeToFrames(handleFrame), []);

  useEffect(() => {
    if (userId) return startMessageOutbox(userId, crashReporter.reportError);
  }, [userId, crashReporter]);
}
