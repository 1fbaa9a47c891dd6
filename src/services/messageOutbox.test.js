import AsyncStorage from "@react-native-async-storage/async-storage";
import { fakeSocketServer } from "../../tests/support/fakeSocket";
import apiClient from "../lib/apiClient";
import { useOutboxStore } from "../stores/outboxStore";
import {
  ACKNOWLEDGEMENT_TIMEOUT_MS,
  queueMessage,
  retryMessage,
  startMessageOutbox,
} from "./messageOutbox";
import { connectRealtime, disconnectRealtime } from "./realtimeClient";

const onStorageError = jest.fn();
let stopOutbox;

const { getSentMessages } = fakeSocketServer;
const getSentBodies = () => getSentMessages().map(({ body }) => body);
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

async function restartOutbox(userId) {
  stopOutbox?.();
  stopOutbox = startMessageOutbox(userId, onStorageError);
  await advanceTime(0);
}

function acknowledgeLastMessage() {
  return fakeSocketServer.replayFrames({ type: "message.new", message: getSentMessages().at(-1) });
}

function refuseLastMessage(code) {
  const { clientMessageId } = getSentMessages().at(-1);
  return fakeSocketServer.replayFrames({
    type: "error",
    code,
    message: "Refused.",
    clientMessageId,
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  apiClient.defaults.baseURL = "https://api.example.com";
  connectRealtime("token");
  await restartOutbox("first-user");
});

afterEach(() => {
  stopOutbox();
  disconnectRealtime();
  jest.useRealTimers();
});

test("a message waits for the acknowledgement of the previous one", async () => {
  queueMessage("thread", "one");
  queueMessage("thread", "two");
  expect(getSentBodies()).toEqual(["one"]);

  await acknowledgeLastMessage();

  expect(getSentBodies()).toEqual(["one", "two"]);
});

test("a missing acknowledgement resends the same frame on a new connection", async () => {
  queueMessage("thread", "one");
  const [frame] = getSentMessages();

  await advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS + 1);

  expect(getSentMessages()).toEqual([frame, frame]);
  expect(fakeSocketServer.connectionUrls).toHaveLength(2);
});

test("a resync frame resends the message in flight", async () => {
  queueMessage("thread", "one");

  await fakeSocketServer.replayFrames({ type: "resync" });

  expect(getSentBodies()).toEqual(["one", "one"]);
});

test("the retry delay doubles after each transient error", async () => {
  queueMessage("thread", "one");
  await refuseLastMessage("database_unavailable");
  await advanceTime(1000);
  await refuseLastMessage("database_unavailable");

  await advanceTime(1999);
  expect(getSentBodies()).toHaveLength(2);
  await advanceTime(1);
  expect(getSentBodies()).toHaveLength(3);
});

test("a transient error holds back later messages", async () => {
  queueMessage("thread", "one");
  await refuseLastMessage("rate_limited");

  queueMessage("thread", "two");
  await advanceTime(1000);

  expect(getSentBodies()).toEqual(["one", "one"]);
});

test("a manual retry skips the backoff delay", async () => {
  queueMessage("thread", "one");
  await refuseLastMessage("database_unavailable");

  retryMessage(getSentMessages()[0].clientMessageId);

  expect(getSentBodies()).toEqual(["one", "one"]);
});

test("a refused message does not hold back later messages", async () => {
  queueMessage("closed-thread", "one");
  queueMessage("open-thread", "two");

  await refuseLastMessage("negotiation_closed");
  await acknowledgeLastMessage();

  expect(getSentBodies()).toEqual(["one", "two"]);
});

test("a refused message stays in the outbox", async () => {
  queueMessage("closed-thread", "one");

  await refuseLastMessage("negotiation_closed");

  expect(useOutboxStore.getState().messages).toMatchObject([{ body: "one" }]);
});

test("an acknowledged message is not resent after a restart", async () => {
  queueMessage("thread", "one");
  await acknowledgeLastMessage();

  await restartOutbox("first-user");

  expect(getSentBodies()).toEqual(["one"]);
});

test("unsent messages are restored for their own account only", async () => {
  queueMessage("thread", "one");

  await restartOutbox("second-user");
  expect(useOutboxStore.getState().messages).toEqual([]);
  await restartOutbox("first-user");
  expect(useOutboxStore.getState().messages).toMatchObject([{ body: "one" }]);
});

test("a message queued during the restore follows the stored ones", async () => {
  queueMessage("thread", "stored");

  const restorePromise = restartOutbox("first-user");
  queueMessage("thread", "new");
  await restorePromise;

  expect(useOutboxStore.getState().messages).toMatchObject([{ body: "stored" }, { body: "new" }]);
});

describe("a storage failure", () => {
  const error = new Error("disk full");

  beforeEach(async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(error);
    queueMessage("thread", "one");
    await advanceTime(0);
  });

  test("is reported", () => {
    expect(onStorageError).toHaveBeenCalledWith(error);
  });

  test("does not stop the send", () => {
    expect(getSentBodies()).toEqual(["one"]);
  });
});
