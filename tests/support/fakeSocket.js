import { act, waitFor } from "@testing-library/react-native";

const READY_STATES = { CONNECTING: 0, OPEN: 1, CLOSED: 3 };
const AUTOMATIC_RESPONSES = { auth: { type: "auth.ok" }, ping: { type: "pong" } };

const openSockets = new Set();
let isAvailable = true;

/** A WebSocket with no network. It accepts every token and answers pings. */
export class FakeSocket extends EventTarget {
  readyState = READY_STATES.CONNECTING;

  constructor(url) {
    super();
    fakeSocketServer.connectionUrls.push(url);
    Promise.resolve().then(() => (isAvailable ? this.open() : this.close()));
  }

  open() {
    if (this.readyState !== READY_STATES.CONNECTING) return;
    this.readyState = READY_STATES.OPEN;
    openSockets.add(this);
    this.dispatchEvent(new Event("open"));
  }

  send(data) {
    const frame = JSON.parse(data);
    fakeSocketServer.sentFrames.push(frame);
    const response = AUTOMATIC_RESPONSES[frame.type];
    if (response && fakeSocketServer.isResponsive) {
      Promise.resolve().then(() => this.receiveFrame(response));
    }
  }

  receiveFrame(frame) {
    this.dispatchEvent(Object.assign(new Event("message"), { data: JSON.stringify(frame) }));
  }

  close() {
    this.readyState = READY_STATES.CLOSED;
    openSockets.delete(this);
    this.dispatchEvent(new Event("close"));
  }
}

/** The server side of every FakeSocket. */
export const fakeSocketServer = {
  connectionUrls: [],
  /** Every frame that the app has sent, including `auth`. */
  sentFrames: [],
  /** False imitates a dead connection, which stays open and answers nothing. */
  isResponsive: true,

  getSentMessages: () => fakeSocketServer.sentFrames.filter(({ type }) => type === "message.send"),

  /** Waits for the app to connect, and sends it `frames` in order. */
  async replayFrames(...frames) {
    await waitFor(() => expect(openSockets.size).toBe(1));
    const [socket] = openSockets;
    await act(async () => frames.forEach((frame) => socket.receiveFrame(frame)));
  },

  /** False closes the open sockets and refuses new ones. */
  setAvailable(value) {
    isAvailable = value;
    if (!isAvailable) act(() => openSockets.forEach((socket) => socket.close()));
  },

  resetState() {
    isAvailable = true;
    Object.assign(fakeSocketServer, { connectionUrls: [], sentFrames: [], isResponsive: true });
  },
};
