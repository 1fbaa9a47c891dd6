import { FakeSocket, fakeSocketServer } from "../fakeSocket";
import { dropIncomingFrames } from "../realSocket";

global.WebSocket = FakeSocket;

beforeEach(() => {
  fakeSocketServer.resetState();
  dropIncomingFrames(null);
});
