import "../../tests/support/native/viewCommands";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { dispatchCommand } from "react-native/Libraries/ReactNative/RendererProxy";
import { createNativeError } from "../../tests/support/native/expoModules";
import { mapModule } from "../../tests/support/native/turboModules";
import { translateCamera } from "../utils/mapProjection";
import DeviceMapView from "./DeviceMapView";

const CAMERA = { lat: 60, lng: 180, zoom: 6 };
const SIZE = { width: 256, height: 800 };
const LONGITUDE_DELTA = 360 / 2 ** CAMERA.zoom;
// The view spans the antimeridian.
const SETTLED_CAMERA = { lat: 61, lng: 179.9, zoom: 7 };
const TILE_VIEW_NAME = Platform.select({ android: "RNMapsUrlTile", ios: "AIRMapUrlTile" });

async function getCoordinateForPoint(viewTag, { x, y }) {
  const offset = { x: x - SIZE.width / 2, y: y - SIZE.height / 2 };
  const { lat, lng } = translateCamera(SETTLED_CAMERA, offset);
  return { latitude: lat, longitude: lng };
}

function sendNativeEvent(viewName, eventName) {
  const event = { nativeEvent: {}, stopPropagation: jest.fn() };
  fireEvent(screen.UNSAFE_getByType(viewName), eventName, event);
}

const sendMapEvent = (eventName) => sendNativeEvent("RNMapsMapView", eventName);
const flushPromises = () => act(async () => {});

function renderReadyMap(props) {
  render(<DeviceMapView camera={CAMERA} size={SIZE} {...props} />);
  sendMapEvent("mapReady");
  return screen.UNSAFE_getByType("RNMapsMapView");
}

beforeEach(() => {
  jest.useFakeTimers();
  dispatchCommand.mockClear();
  mapModule.getCoordinateForPoint.mockImplementation(getCoordinateForPoint);
  delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
});

test("without a token the platform's base map shows", () => {
  expect(renderReadyMap()).toHaveProp("mapType", "standard");
  expect(screen.UNSAFE_queryByType(TILE_VIEW_NAME)).toBeNull();
});

test("with a token, attributed Mapbox tiles replace the base map", () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = "test-token";

  const map = renderReadyMap();

  expect(map).toHaveProp("mapType", Platform.select({ android: "none", ios: "standard" }));
  expect(screen.UNSAFE_getByType(TILE_VIEW_NAME).props).toMatchObject({
    urlTemplate: expect.stringMatching(/light-v11.*=test-token$/),
    shouldReplaceMapContent: true,
  });
  expect(screen.getByRole("link", { name: "© OpenStreetMap" })).toBeOnTheScreen();
});

test("the camera moves only once the map is ready", () => {
  render(<DeviceMapView camera={CAMERA} size={SIZE} />);
  expect(dispatchCommand).not.toHaveBeenCalled();

  sendMapEvent("mapReady");

  const [, commandName, [regionJson]] = dispatchCommand.mock.lastCall;
  expect(commandName).toBe("animateToRegion");
  expect(JSON.parse(regionJson)).toMatchObject({
    latitude: 60,
    longitude: 180,
    longitudeDelta: LONGITUDE_DELTA,
  });
});

describe("when Android recreates the map", () => {
  beforeEach(() => {
    renderReadyMap();
    dispatchCommand.mockClear();
  });

  test("an unfinished move is repeated", () => {
    sendMapEvent("mapReady");

    expect(dispatchCommand).toHaveBeenCalledTimes(1);
  });

  test("a finished move is not, because that would undo the user's pan", async () => {
    sendMapEvent("regionChangeComplete");
    await flushPromises();

    sendMapEvent("mapReady");

    expect(dispatchCommand).not.toHaveBeenCalled();
  });
});

describe("the end of a move", () => {
  const expectedCamera = {
    lat: expect.closeTo(SETTLED_CAMERA.lat),
    lng: expect.closeTo(SETTLED_CAMERA.lng),
    zoom: expect.closeTo(SETTLED_CAMERA.zoom),
  };
  let onMoveEnd;

  beforeEach(() => {
    onMoveEnd = jest.fn();
    renderReadyMap({ onMoveEnd });
  });

  test("reports the measured camera", async () => {
    sendMapEvent("regionChangeComplete");
    await flushPromises();

    expect(onMoveEnd).toHaveBeenCalledWith(expectedCamera);
  });

  test("is reported even if the map sends no completion event", async () => {
    await jest.runOnlyPendingTimersAsync();

    expect(onMoveEnd).toHaveBeenCalledWith(expectedCamera);
  });

  test("is not reported once another move has started", async () => {
    sendMapEvent("regionChangeComplete");
    sendMapEvent("regionChangeStart");
    await flushPromises();

    expect(onMoveEnd).not.toHaveBeenCalled();
  });

  test("is not reported if the native view has been removed", async () => {
    const error = createNativeError("Invalid argument", "Invalid view returned from registry");
    mapModule.getCoordinateForPoint.mockRejectedValue(error);

    sendMapEvent("regionChangeComplete");
    await flushPromises();

    expect(onMoveEnd).not.toHaveBeenCalled();
  });
});

test("a press on the map is reported", () => {
  const onPress = jest.fn();
  renderReadyMap({ onPress });

  sendMapEvent("press");

  expect(onPress).toHaveBeenCalled();
});

test("a press on a marker is not also a press on the map", () => {
  const marker = { key: "pin", point: CAMERA, size: SIZE, anchorY: 1, onPress: jest.fn() };
  const onPress = jest.fn();
  renderReadyMap({ markers: [marker], onPress });

  sendNativeEvent("RNMapsMarker", "press");
  sendMapEvent("press");

  expect(marker.onPress).toHaveBeenCalled();
  expect(onPress).not.toHaveBeenCalled();
});
