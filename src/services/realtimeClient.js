import "../lib/messageEventPolyfill";
import ReconnectingWebSocket from "partysocket/ws";
import { resolveApiUrl } from "../lib/apiClient";
import createEmitter from "../utils/createEmitter";

export const PING_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 10_000;

const frameEmitter = createEmitter();
const connectionEmitter = createEmitter();

let sessionToken = null;
let socket = null;
let isAuthenticated = false;
let heartbeatTimeoutId;

/** Calls `listener(frame)` for each frame from the server. Returns the unsubscribe function. */
export const subscribeToFrames = frameEmitter.subscribe;

/** Calls `listener(isConnected)` on each change. Returns the unsubscribe function. */
export const subscribeToConnection = connectionEmitter.subscribe;

export function isRealtimeConnected() {
  return isAuthenticated;
}

/** Keeps one authenticated connection open, and reconnects with backoff. Idempotent. */
export function connectRealtime(token) {
  if (token === sessionToken) return;
  sessionToken = token;
  reconnectRealtime();
}

export function disconnectRealtime() {
  sessionToken = null;
  closeSocket();
}

/** Replaces the connection at once, without waiting for a pending backoff delay. */
export function reconnectRealtime() {
  closeSocket();
  if (sessionToken) openSocket();
}

/** Returns false, and discards `frame`, if there is no authenticated connection. */
export function sendFrame(frame) {
  return isAuthenticated && socket.send(JSON.stringify(frame));
}

function openSocket() {
  socket = new ReconnectingWebSocket(resolveApiUrl("/ws").replace(/^http/, "ws"), null, {
    // Jitter spreads the reconnections of all clients after a server restart.
    minReconnectionDelay: 500 + Math.random() * 1000,
    maxReconnectionDelay: 15_000,
    reconnectionDelayGrowFactor: 2,
    connectionTimeout: RESPONSE_TIMEOUT_MS,
    maxEnqueuedMessages: 0,
  });
  socket.onopen = () => sendAndExpectResponse({ type: "auth", token: sessionToken });
  socket.onmessage = (event) => handleFrame(JSON.parse(event.data));
  socket.onclose = handleClose;
}

function closeSocket() {
  if (!socket) return;
  // A socket that is already closing reports its close later, when another may have replaced it.
  socket.onclose = null;
  socket.close();
  socket = null;
  handleClose();
}

/** A dead TCP connection raises no event, so a missing response is the only way to detect it. */
function sendAndExpectResponse(frame) {
  socket.send(JSON.stringify(frame));
  heartbeatTimeoutId = setTimeout(reconnectRealtime, RESPONSE_TIMEOUT_MS);
}

function handleFrame(frame) {
  clearTimeout(heartbeatTimeoutId);
  heartbeatTimeoutId = setTimeout(() => sendAndExpectResponse({ type: "ping" }), PING_INTERVAL_MS);
  if (frame.type === "auth.ok") setAuthenticated(true);
  frameEmitter.emit(frame);
}

function handleClose() {
  clearTimeout(heartbeatTimeoutId);
  setAuthenticated(false);
}

function setAuthenticated(value) {
  if (value === isAuthenticated) return;
  isAuthenticated = value;
  connectionEmitter.emit(value);
}
