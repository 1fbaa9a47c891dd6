import "../support/native/reducedMotion";
import "../support/native/turboModules";
import "../support/native/viewCommands";
import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import { dispatchCommand } from "react-native/Libraries/ReactNative/RendererProxy";
import { getAnimatedStyle } from "react-native-reanimated";
import DeviceMapView from "../../src/adapters/DeviceMapView";
import ConfettiBurst from "../../src/components/checkIn/ConfettiBurst";
import PositionRadar from "../../src/components/map/PositionRadar";
import Skeleton from "../../src/components/skeletons/Skeleton";
import usePinDrop from "../../src/hooks/usePinDrop";

const FRAME_MS = 20;

function getStylesAfter(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
  return screen.UNSAFE_root.findAll(({ props }) => props.jestAnimatedStyle).map(getAnimatedStyle);
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ["the radar", () => <PositionRadar x={0} y={0} />],
  ["a skeleton", Skeleton],
  ["confetti", ConfettiBurst],
])("%s does not move", (name, Component) => {
  render(<Component />);
  const initialStyles = getStylesAfter(FRAME_MS);

  expect(initialStyles).not.toEqual([]);
  expect(getStylesAfter(500)).toEqual(initialStyles);
});

test("the map's camera moves without an animation", () => {
  render(
    <DeviceMapView camera={{ lat: 30, lng: -97, zoom: 12 }} size={{ width: 390, height: 700 }} />,
  );

  fireEvent(screen.UNSAFE_getByType("RNMapsMapView"), "mapReady", { nativeEvent: {} });

  const [, commandName, [, durationMs]] = dispatchCommand.mock.lastCall;
  expect([commandName, durationMs]).toEqual(["animateToRegion", 0]);
});

test("pins appear without dropping", () => {
  const gigs = [{ id: "gig" }];
  const pins = [{ gigs }];

  const { result } = renderHook(() => usePinDrop(pins, gigs, true));

  expect(result.current).toMatchObject({ landedPins: pins, droppingPins: [] });
});
