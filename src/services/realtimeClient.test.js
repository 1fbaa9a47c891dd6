import { fakeSocketServer } from "../../tests/support/fakeSocket";
import apiClient from "../lib/apiClient";

// The client is loaded with the globals of React Native, which has no MessageEvent.
delete global.MessageEvent;
const {
  connectRealtime,
  disconnectRealtime,
  PING_INTERVAL_MS,
  RESPONSE_TIMEOUT_MS,
  sendFrame,
  subscribeToConnection,
} = require("./realtimeClient");

const MESSAGE_FRAME = { type: "message.send", body: "Hello" };

async function connectClient(token = "token") {
  connectRealtime(token);
  await jest.advanceTimersByTimeAsync(1);
}

beforeEach(() => {
  jest.useFakeTimers();
  apiClient.defaults.baseURL = "https://example.com/api";
});

afterEach(() => {
  disconnectRealtime();
  jest.useRealTimers();
});

test("the token is in the first frame and not in the URL", async () => {
  await connectClient("secret");

  expect(fakeSocketServer.connectionUrls).toEqual(["wss://example.com/api/ws"]);
  expect(fakeSocketServer.sentFrames).toEqual([{ type: "auth", token: "secret" }]);
});

test("a frame is sent once the server has accepted the token", async () => {
  await connectClient();

  expect(sendFrame(MESSAGE_FRAME)).toBe(true);
  expect(fakeSocketServer.sentFrames).toContainEqual(MESSAGE_FRAME);
});

test("a frame is discarded before the server has accepted the token", async () => {
  fakeSocketServer.isResponsive = false;
  await connectClient();

  expect(sendFrame(MESSAGE_FRAME)).toBe(false);
  expect(fakeSocketServer.sentFrames).not.toContainEqual(MESSAGE_FRAME);
});

test("only a changed token replaces the connection", async () => {
  for (const token of ["first", "first", "second"]) await connectClient(token);

  expect(fakeSocketServer.sentFrames.map(({ token }) => token)).toEqual(["first", "second"]);
});

test("subscribers see an outage and the reconnection", async () => {
  const listener = jest.fn();
  const unsubscribe = subscribeToConnection(listener);
  await connectClient();

  fakeSocketServer.setAvailable(false);
  await jest.advanceTimersByTimeAsync(60_000);
  fakeSocketServer.setAvailable(true);
  await jest.advanceTimersByTimeAsync(15_000);

  unsubscribe();
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test("reconnection attempts back off", async () => {
  fakeSocketServer.setAvailable(false);
  await connectClient();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(fakeSocketServer.connectionUrls.length).toBeGreaterThan(5);
  expect(fakeSocketServer.connectionUrls.length).toBeLessThan(10);
});

test.each([
  { isResponsive: true, expectedConnectionCount: 1 },
  { isResponsive: false, expectedConnectionCount: 2 },
])(
  "only an unanswered ping replaces the connection (isResponsive=$isResponsive)",
  async ({ isResponsive, expectedConnectionCount }) => {
    await connectClient();
    fakeSocketServer.isResponsive = isResponsive;

    await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 10);

    expect(fakeSocketServer.connectionUrls).toHaveLength(expectedConnectionCount);
  },
);

test("a disconnect during a backoff delay cancels the reconnection", async () => {
  await connectClient();
  fakeSocketServer.setAvailable(false);

  disconnectRealtime();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(fakeSocketServer.connectionUrls).toHaveLength(1);
});
