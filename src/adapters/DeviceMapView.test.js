import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { translateCamera } from "../utils/mapProjection";
import DeviceMapView from "./DeviceMapView";

const mockAnimateToRegion = jest.fn();

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return <View testID="map" {...props} />;
    },
    Marker: View,
    UrlTile: (props) => <View testID="tiles" {...props} />,
  };
});

const CAMERA = { lat: 60, lng: 180, zoom: 6 };
const SIZE = { width: 256, height: 800 };
const LONGITUDE_DELTA = 360 / 2 ** CAMERA.zoom;

function renderMap(props) {
  render(<DeviceMapView camera={CAMERA} size={SIZE} {...props} />);
  return screen.getByTestId("map");
}

/** Returns the region that the platform's map reports for CAMERA, which is on the antimeridian. */
function buildNativeRegion() {
  const north = translateCamera(CAMERA, { y: -SIZE.height / 2 }).lat;
  const south = translateCamera(CAMERA, { y: SIZE.height / 2 }).lat;
  const platformFields = Platform.select({
    android: { latitude: (north + south) / 2, longitudeDelta: LONGITUDE_DELTA - 360 },
    ios: { latitude: CAMERA.lat, longitudeDelta: LONGITUDE_DELTA },
  });
  return { ...platformFields, longitude: CAMERA.lng, latitudeDelta: north - south };
}

beforeEach(() => {
  jest.useFakeTimers();
  mockAnimateToRegion.mockClear();
  delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
});

test("without a token the platform's base map shows", () => {
  expect(renderMap()).toHaveProp("mapType", "standard");
  expect(screen.queryByTestId("tiles")).not.toBeOnTheScreen();
});

test("with a token, attributed Mapbox tiles replace the base map", () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = "test-token";

  expect(renderMap()).toHaveProp("mapType", Platform.select({ android: "none", ios: "standard" }));
  expect(screen.getByTestId("tiles").props.urlTemplate).toMatch(/light-v11.*=test-token$/);
  expect(screen.getByRole("link", { name: "© OpenStreetMap" })).toBeOnTheScreen();
});

test("the camera moves only once the map is ready", () => {
  const map = renderMap();
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  fireEvent(map, "mapReady");

  const [region] = mockAnimateToRegion.mock.lastCall;
  expect(region).toMatchObject({ latitude: 60, longitude: 180, longitudeDelta: LONGITUDE_DELTA });
});

test("a native region is reported as a camera", () => {
  const onMoveEnd = jest.fn();
  const map = renderMap({ onMoveEnd });
  fireEvent(map, "mapReady");

  fireEvent(map, "regionChangeComplete", buildNativeRegion());

  expect(onMoveEnd).toHaveBeenCalledWith({ ...CAMERA, lat: expect.closeTo(CAMERA.lat, 6) });
});

test("a move ends even if the map sends no completion event", () => {
  const onMoveEnd = jest.fn();
  fireEvent(renderMap({ onMoveEnd }), "mapReady");

  act(() => jest.runOnlyPendingTimers());

  expect(onMoveEnd).toHaveBeenCalledWith(CAMERA);
});

test("a press on a marker is not also a press on the map", () => {
  const marker = {
    key: "pin",
    label: "Pin",
    point: CAMERA,
    size: SIZE,
    anchorY: 1,
    onPress: jest.fn(),
  };
  const onPress = jest.fn();
  const map = renderMap({ markers: [marker], onPress });

  fireEvent.press(screen.getByLabelText("Pin"));
  fireEvent.press(map);

  expect(marker.onPress).toHaveBeenCalled();
  expect(onPress).not.toHaveBeenCalled();
});
