import NodeWebSocket from "ws";

let shouldDropFrame = null;

class LossyWebSocket extends NodeWebSocket {
  emit(eventName, ...eventArguments) {
    if (eventName === "message" && shouldDropFrame?.(JSON.parse(eventArguments[0]))) return false;
    return super.emit(eventName, ...eventArguments);
  }
}

/** Makes the app in this test file open network connections instead of fake sockets. */
export function enableRealSockets() {
  global.WebSocket = LossyWebSocket;
}

/** Discards each frame from the server for which `predicate(frame)` is true. Null ends the loss. */
export function dropIncomingFrames(predicate) {
  shouldDropFrame = predicate;
}
