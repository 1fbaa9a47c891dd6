// The other tests use Node's networking. These run React Native's own down to its native modules.
import { waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import BlobModule from "react-native/Libraries/Blob/NativeBlobModule";
import NativeFormData from "react-native/Libraries/Network/FormData";
import RCTNetworking from "react-native/Libraries/Network/RCTNetworking";
import NativeXMLHttpRequest from "react-native/Libraries/Network/XMLHttpRequest";
import WebSocketModule from "react-native/Libraries/WebSocket/NativeWebSocketModule";
import NativeWebSocket from "react-native/Libraries/WebSocket/WebSocket";
import NativeEvent from "react-native/src/private/webapis/dom/events/Event";
import NativeEventTarget from "react-native/src/private/webapis/dom/events/EventTarget";

let realtimeClient;
let uploadFile;

beforeAll(() => {
  Object.assign(BlobModule, { addWebSocketHandler: jest.fn(), removeWebSocketHandler: jest.fn() });
  Object.assign(global, {
    Event: NativeEvent,
    EventTarget: NativeEventTarget,
    FormData: NativeFormData,
    MessageEvent: undefined,
    WebSocket: NativeWebSocket,
    XMLHttpRequest: NativeXMLHttpRequest,
  });
  // axios and partysocket read these globals when they load.
  jest.isolateModules(() => {
    jest.doMock("axios", () => require("../../node_modules/axios/dist/browser/axios.cjs"));
    require("../../src/lib/apiClient").default.defaults.baseURL = "https://api.example.com";
    realtimeClient = require("../../src/services/realtimeClient");
    ({ uploadFile } = require("../../src/services/uploadFile"));
  });
});

afterEach(() => realtimeClient.disconnectRealtime());

async function waitForSocketId() {
  WebSocketModule.connect.mockClear();
  await waitFor(() => expect(WebSocketModule.connect).toHaveBeenCalled());
  return WebSocketModule.connect.mock.lastCall.at(-1);
}

test("the realtime client authenticates after a failed connection", async () => {
  realtimeClient.connectRealtime("token");
  DeviceEventEmitter.emit("websocketFailed", { id: await waitForSocketId(), message: "refused" });
  const id = await waitForSocketId();

  DeviceEventEmitter.emit("websocketOpen", { id });
  DeviceEventEmitter.emit("websocketMessage", { id, type: "text", data: '{"type":"auth.ok"}' });

  expect(realtimeClient.isRealtimeConnected()).toBe(true);
});

test("an upload leaves the file and the content type to the native module", async () => {
  const sendRequest = jest.spyOn(RCTNetworking, "sendRequest").mockImplementation(() => {});
  const file = { uri: "file:///cache/track.mp3", name: "track.mp3", mimeType: "audio/mpeg" };

  uploadFile("/tracks", { fieldName: "audio", file });

  await waitFor(() => expect(sendRequest).toHaveBeenCalled());
  const [, , , headers, form] = sendRequest.mock.lastCall;
  expect(headers).not.toHaveProperty("content-type");
  expect(form.getParts()).toMatchObject([{ fieldName: "audio", uri: file.uri }]);
});
