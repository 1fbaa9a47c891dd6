import { NavigationContainer } from "@react-navigation/native";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Profiler } from "react";
import { getAnimatedStyle } from "react-native-reanimated";
import { DOWNTOWN_AUSTIN } from "../../dev/fakes/createFakeLocation";
import { AdapterContext } from "../../src/adapters/AdapterContext";
import GigMap from "../../src/components/map/GigMap";
import { toggleTrack } from "../../src/services/playback";
import { setPosition } from "../../src/stores/positionStore";
import FakeMapView from "../support/adapters/FakeMapView";
import { buildAgreement, buildProposal } from "../support/agreementFixtures";
import { pressButton } from "../support/interactions";
import { audioPlayerMock, emitAudioStatus } from "../support/native/audio";
import { renderApp } from "../support/renderApp";
import { setUpStubServer } from "../support/servers";

const mockOnRender = jest.fn();

jest.mock("@shopify/flash-list", () => {
  const React = require("react");
  const { FlashList } = jest.requireActual("@shopify/flash-list");
  return {
    FlashList: (props) => (
      <React.Profiler id="list" onRender={mockOnRender}>
        <FlashList {...props} />
      </React.Profiler>
    ),
  };
});

const server = setUpStubServer();
const adapters = {
  MapView: (props) => (
    <Profiler id="map" onRender={mockOnRender}>
      <FakeMapView {...props} />
    </Profiler>
  ),
};

function getRenderedIds() {
  return new Set(mockOnRender.mock.calls.map(([id]) => id));
}

/** Returns the ids of the profilers that commit during a synchronous `action`. */
function profileAction(action) {
  mockOnRender.mockClear();
  action();
  return [...getRenderedIds()];
}

function waitForMapAndList() {
  return waitFor(() => expect(getRenderedIds()).toEqual(new Set(["map", "list"])));
}

beforeEach(() => mockOnRender.mockClear());

test("playback progress renders neither the map nor the gig list", async () => {
  await renderApp({ adapters });
  await pressButton(/^List /);
  await waitForMapAndList();
  toggleTrack(server.buildFixture("RadioTrack"));
  await waitFor(() => expect(audioPlayerMock.play).toHaveBeenCalled());
  emitAudioStatus({ playing: true, currentTime: 1 });

  expect(profileAction(() => emitAudioStatus({ playing: true, currentTime: 2 }))).toEqual([]);
});

test("typing in the composer renders neither the map nor the timeline", async () => {
  const negotiation = { agreement: buildAgreement(server), latestProposal: buildProposal(server) };
  server.setResponse("GET /applications/{application_id}", negotiation);
  server.setResponse("GET /applications/{application_id}/timeline", { items: [] });
  await renderApp({ token: server.token, adapters, path: "negotiations/application-id" });
  await waitForMapAndList();
  const input = screen.getByLabelText("Message");
  fireEvent.changeText(input, "Load-in");

  expect(profileAction(() => fireEvent.changeText(input, "Load-in at six?"))).toEqual([]);
  expect(input).toHaveDisplayValue("Load-in at six?");
});

describe("the radar", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test("pulses without rendering the map", () => {
    const camera = { ...DOWNTOWN_AUSTIN, zoom: 12 };
    const mapCamera = { camera, targetCamera: camera, isSettled: true };
    setPosition(DOWNTOWN_AUSTIN);
    render(
      <AdapterContext value={adapters}>
        <GigMap
          gigs={[]}
          selectedGigs={[]}
          mapCamera={mapCamera}
          size={{ width: 390, height: 844 }}
        />
      </AdapterContext>,
      { wrapper: NavigationContainer },
    );
    const [ring] = screen.UNSAFE_root.findAll(({ props }) => props.jestAnimatedStyle);
    const initialStyle = getAnimatedStyle(ring);

    expect(profileAction(() => act(() => jest.advanceTimersByTime(1000)))).toEqual([]);
    expect(getAnimatedStyle(ring)).not.toEqual(initialStyle);
  });
});
