import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { translateCamera } from "../utils/mapProjection";
import DeviceMapView from "./DeviceMapView";

const mockNativeMap = { animateToRegion: jest.fn(), coordinateForPoint: getCoordinateForPoint };

jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockNativeMap);
      return <View testID="map" {...props} />;
    },
    Marker: View,
    UrlTile: (props) => <View testID="tiles" {...props} />,
  };
});

const CAMERA = { lat: 60, lng: 180, zoom: 6 };
const SIZE = { width: 256, height: 800 };
const LONGITUDE_DELTA = 360 / 2 ** CAMERA.zoom;
// The view spans the antimeridian.
const SETTLED_CAMERA = { lat: 61, lng: 179.9, zoom: 7 };

async function getCoordinateForPoint({ x, y }) {
  const offset = { x: x - SIZE.width / 2, y: y - SIZE.height / 2 };
  const { lat, lng } = translateCamera(SETTLED_CAMERA, offset);
  return { latitude: lat, longitude: lng };
}

function renderMap(props) {
  render(<DeviceMapView camera={CAMERA} size={SIZE} {...props} />);
  return screen.getByTestId("map");
}

beforeEach(() => {
  jest.useFakeTimers();
  mockNativeMap.animateToRegion.mockClear();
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
  expect(mockNativeMap.animateToRegion).not.toHaveBeenCalled();

  fireEvent(map, "mapReady");

  const [region] = mockNativeMap.animateToRegion.mock.lastCall;
  expect(region).toMatchObject({ latitude: 60, longitude: 180, longitudeDelta: LONGITUDE_DELTA });
});

describe("the end of a move", () => {
  const expectedCamera = {
    lat: expect.closeTo(SETTLED_CAMERA.lat),
    lng: expect.closeTo(SETTLED_CAMERA.lng),
    zoom: expect.closeTo(SETTLED_CAMERA.zoom),
  };
  let onMoveEnd;
  let map;

  beforeEach(() => {
    onMoveEnd = jest.fn();
    map = renderMap({ onMoveEnd });
    fireEvent(map, "mapReady");
  });

  test("reports the measured camera", async () => {
    await fireEvent(map, "regionChangeComplete");

    expect(onMoveEnd).toHaveBeenCalledWith(expectedCamera);
  });

  test("is reported even if the map sends no completion event", async () => {
    await jest.runOnlyPendingTimersAsync();

    expect(onMoveEnd).toHaveBeenCalledWith(expectedCamera);
  });

  test("is not reported once another move has started", async () => {
    const measurement = fireEvent(map, "regionChangeComplete");
    fireEvent(map, "regionChangeStart");
    await measurement;

    expect(onMoveEnd).not.toHaveBeenCalled();
  });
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
