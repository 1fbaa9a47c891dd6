import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { getAccountStorageKey } from "../lib/accountStorage";
import { useOutboxStore } from "../stores/outboxStore";
import {
  isRealtimeConnected,
  reconnectRealtime,
  sendFrame,
  subscribeToConnection,
  subscribeToFrames,
} from "./realtimeClient";

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const TRANSIENT_ERROR_CODES = ["rate_limited", "database_unavailable", "unauthenticated"];

// One message is in flight at a time, so that the server stores messages in queue order.
let inFlightMessageId = null;
let consecutiveFailureCount = 0;
// The acknowledgement timeout or the backoff delay. Nothing is sent while it is set.
let timeoutId = null;

/** Restores the account's unsent messages and sends them. Returns the stop function. */
export function startMessageOutbox(userId, onStorageError) {
  const storageKey = getAccountStorageKey(userId, "outbox");
  let isStopped = false;
  let unsubscribeFunctions = [];

  function handleStoreChange({ messages }, previous) {
    if (messages === previous.messages) return;
    AsyncStorage.setItem(storageKey, JSON.stringify(messages)).catch(onStorageError);
    sendNextMessage();
  }

  readStoredMessages(storageKey, onStorageError).then((storedMessages) => {
    if (isStopped) return;
    unsubscribeFunctions = [
      useOutboxStore.subscribe(handleStoreChange),
      subscribeToFrames(handleFrame),
      subscribeToConnection(restartSending),
    ];
    updateMessages((messages) => [...storedMessages, ...messages]);
  });

  return function stopMessageOutbox() {
    isStopped = true;
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearAttempt();
    consecutiveFailureCount = 0;
    useOutboxStore.setState(useOutboxStore.getInitialState());
  };
}

export function queueMessage(applicationId, body) {
  const message = { clientMessageId: randomUUID(), applicationId, body, failure: null };
  updateMessages((messages) => [...messages, message]);
}

export function retryMessage(clientMessageId) {
  if (!isRealtimeConnected()) reconnectRealtime();
  if (inFlightMessageId === null) clearAttempt();
  setFailure(clientMessageId, null);
}

export function removeMessage(clientMessageId) {
  updateMessages((messages) => messages.filter((item) => item.clientMessageId !== clientMessageId));
}

async function readStoredMessages(storageKey, onStorageError) {
  try {
    return JSON.parse(await AsyncStorage.getItem(storageKey)) ?? [];
  } catch (error) {
    onStorageError(error);
    return [];
  }
}

/** Each update is persisted, and starts the next send. */
function updateMessages(transformMessages) {
  useOutboxStore.setState(({ messages }) => ({ messages: transformMessages(messages) }));
}

function setFailure(clientMessageId, failure) {
  updateMessages((messages) =>
    messages.map((item) =>
      item.clientMessageId === clientMessageId ? { ...item, failure } : item,
    ),
  );
}

function sendNextMessage() {
  const message = useOutboxStore.getState().messages.find(({ failure }) => !failure?.isRefusal);
  if (!message || timeoutId !== null) return;

  const { applicationId, clientMessageId, body } = message;
  if (!sendFrame({ type: "message.send", applicationId, clientMessageId, body })) return;
  inFlightMessageId = clientMessageId;
  timeoutId = setTimeout(handleAcknowledgementTimeout, ACKNOWLEDGEMENT_TIMEOUT_MS);
}

function clearAttempt() {
  clearTimeout(timeoutId);
  timeoutId = null;
  inFlightMessageId = null;
}

/** A resend is safe, because the server stores each `clientMessageId` once. */
function restartSending() {
  clearAttempt();
  sendNextMessage();
}

function handleFrame(frame) {
  if (inFlightMessageId === null) return;
  if (frame.type === "message.new" && frame.message.clientMessageId === inFlightMessageId) {
    consecutiveFailureCount = 0;
    clearAttempt();
    removeMessage(frame.message.clientMessageId);
  } else if (frame.type === "error" && frame.clientMessageId === inFlightMessageId) {
    handleSendError(frame);
  } else if (frame.type === "resync") {
    // The server missed events, which may include the acknowledgement.
    restartSending();
  }
}

function handleSendError({ clientMessageId, code, message }) {
  const isRefusal = !TRANSIENT_ERROR_CODES.includes(code);
  clearAttempt();
  if (!isRefusal) {
    const retryDelayMs = INITIAL_RETRY_DELAY_MS * 2 ** consecutiveFailureCount;
    consecutiveFailureCount += 1;
    timeoutId = setTimeout(restartSending, Math.min(retryDelayMs, MAX_RETRY_DELAY_MS));
  }
  setFailure(clientMessageId, { message, isRefusal });
}

/** The connection is presumed dead. The message is resent once its replacement has connected. */
function handleAcknowledgementTimeout() {
  setFailure(inFlightMessageId, { message: "We'll keep trying.", isRefusal: false });
  reconnectRealtime();
}
