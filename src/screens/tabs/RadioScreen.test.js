import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { pressButton, pressControl } from "../../../tests/support/interactions";
import { audioPlayerMock, emitAudioStatus } from "../../../tests/support/native/audio";
import { renderApp } from "../../../tests/support/renderApp";
import { setUpStubServer } from "../../../tests/support/servers";
import * as textModule from "../../components/ui/Text";
import { clearToken } from "../../stores/authStore";

const server = setUpStubServer();

function openRadio() {
  return renderApp({ token: server.token, path: "radio" });
}

function setQueueResponse() {
  const items = [
    {
      id: "first-track",
      title: "Harbour Static",
      bandId: "first-band",
      bandName: "Paper Lanterns",
      durationSec: 206,
      reason: "Because you like indie",
      nextGig: server.buildFixture("GigSummary", { id: "next-gig", placeName: "Lantern Yard" }),
    },
    { id: "second-track", title: "Blue Hour", bandName: "Marlowe Quartet" },
    { id: "third-track", title: "Windfall", bandName: "Static Orchard" },
  ].map((fields) => server.buildFixture("RadioTrack", fields));
  server.setResponse("GET /radio/queue", { items });
}

async function playRadio() {
  setQueueResponse();
  await openRadio();
  await pressButton("Play Harbour Static");
  await waitFor(() => expect(audioPlayerMock.play).toHaveBeenCalled());
  emitAudioStatus({ playing: true, currentTime: 1 });
}

beforeEach(() => jest.clearAllMocks());

test("a guest is asked to sign in", async () => {
  await renderApp({ path: "radio" });

  expect(await screen.findByText("Hear your next favourite")).toBeOnTheScreen();
});

test("the first track shows its reason and waits for Play", async () => {
  setQueueResponse();

  await openRadio();

  expect(await screen.findByText("Because you like indie")).toBeOnTheScreen();
  expect(audioPlayerMock.play).not.toHaveBeenCalled();
});

test("an empty catalogue shows the empty state", async () => {
  server.setSwitches({ isEmpty: true });

  await openRadio();

  expect(await screen.findByText("No tracks yet")).toBeOnTheScreen();
});

test("a failed load can be retried", async () => {
  server.setRefusal("GET /radio/queue", 429, { code: "rate_limited", message: "Slow down." });
  await openRadio();
  await screen.findByText("Slow down.");
  setQueueResponse();

  await pressButton("Try again");

  expect(await screen.findByText("Harbour Static")).toBeOnTheScreen();
});

test("playback progress renders only the seek bar", async () => {
  await playRadio();
  const renderText = jest.spyOn(textModule, "default");

  emitAudioStatus({ playing: true, currentTime: 78 });

  expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(["1:18", "3:26"]);
  renderText.mockRestore();
});

test("Pause pauses the native player", async () => {
  await playRadio();

  await pressButton("Pause Harbour Static");

  expect(audioPlayerMock.pause).toHaveBeenCalledTimes(1);
});

test("a drag of the seek bar seeks once, at its end", async () => {
  await playRadio();

  fireEvent(screen.getByLabelText("Playback position"), "slidingStart", 1);
  fireEvent(screen.getByLabelText("Playback position"), "valueChange", 60);
  fireEvent(screen.getByLabelText("Playback position"), "slidingComplete", 120);

  expect(audioPlayerMock.seekTo.mock.calls).toEqual([[120, 0, 0]]);
});

test("Skip starts the next track", async () => {
  await playRadio();

  await pressButton("Skip");

  expect(screen.getByRole("button", { name: "Pause Blue Hour" })).toBeOnTheScreen();
});

test("the queue starts a later track", async () => {
  await playRadio();

  await pressButton("Up next");
  await pressButton("Play Windfall by Static Orchard");

  expect(screen.getByRole("button", { name: "Pause Windfall" })).toBeOnTheScreen();
});

test("Follow follows the track's band", async () => {
  server.setResponse("GET /follows/{band_id}", { isFollowing: false });
  await playRadio();

  await pressButton("Follow");

  await waitFor(() =>
    expect(server.getRequests("POST /follows")).toMatchObject([{ body: { bandId: "first-band" } }]),
  );
});

test("Add to plans saves the band's next gig", async () => {
  await playRadio();

  await pressButton("Add to plans");

  await waitFor(() =>
    expect(server.getRequests("POST /plans")).toMatchObject([{ body: { gigId: "next-gig" } }]),
  );
});

test("the compact bar on another tab returns to the radio", async () => {
  await playRadio();
  await pressControl("tab", "Profile");

  await pressButton("Now playing: Harbour Static by Paper Lanterns");

  expect(screen.getByRole("tab", { name: "Radio" })).toBeSelected();
});

test("sign-out releases the native player", async () => {
  await playRadio();

  act(clearToken);

  expect(audioPlayerMock.release).toHaveBeenCalledTimes(1);
});
