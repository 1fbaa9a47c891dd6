import { waitFor } from "@testing-library/react-native";
import { audioModule, audioPlayerMock, emitAudioStatus } from "../../tests/support/native/audio";
import { setUpStubServer } from "../../tests/support/servers";
import { usePlayerStore } from "../stores/playerStore";
import { useToastStore } from "../stores/toastStore";
import * as playback from "./playback";

const server = setUpStubServer();
const getPlayerState = usePlayerStore.getState;
const getToastMessage = () => useToastStore.getState().toast.message;

function buildTrack(title, overrides) {
  const fields = { id: title, title, audioUrl: `/media/${title}.mp3`, bandName: "Night Ferry" };
  return server.buildFixture("RadioTrack", { ...fields, ...overrides });
}

async function startTrack(track) {
  playback.toggleTrack(track);
  await waitFor(() => expect(audioPlayerMock.play).toHaveBeenCalled());
  emitAudioStatus({ playing: true, currentTime: 1 });
}

function startRadio(titles) {
  playback.setRadioQueue(
    titles.map((title) => buildTrack(title)),
    null,
  );
  return startTrack(getPlayerState().currentTrack);
}

beforeEach(() => {
  playback.resetPlayer();
  jest.clearAllMocks();
});

test("silent switch: the audio mode is set before the first play", async () => {
  let finishSettingMode;
  audioModule.setAudioModeAsync.mockReturnValueOnce(
    new Promise((resolve) => (finishSettingMode = resolve)),
  );

  playback.toggleTrack(buildTrack("a"));

  expect(audioModule.setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: true }),
  );
  expect(audioPlayerMock.play).not.toHaveBeenCalled();
  finishSettingMode();
  await waitFor(() => expect(audioPlayerMock.play).toHaveBeenCalledTimes(1));
});

test("the lock screen shows the track and its band, with a seek bar", async () => {
  await startTrack(buildTrack("a", { bandPhotoUrl: "/media/photo.jpg" }));

  expect(audioPlayerMock.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: "a", artist: "Night Ferry", artworkUrl: `${server.url}/media/photo.jpg` },
    { isLiveStream: false },
  );
});

test("the next track updates the lock screen without activating it again", async () => {
  await startRadio(["a", "b"]);

  await playback.skipTrack();

  expect(audioPlayerMock.updateLockScreenMetadata.mock.lastCall).toMatchObject([{ title: "b" }]);
  expect(audioPlayerMock.setActiveForLockScreen).toHaveBeenCalledTimes(1);
});

test("a finished radio track starts the next one", async () => {
  await startRadio(["a", "b"]);

  emitAudioStatus({ didJustFinish: true });

  expect(audioPlayerMock.replace).toHaveBeenLastCalledWith({ uri: `${server.url}/media/b.mp3` });
});

test("a finished track that the user picked does not start the radio", async () => {
  playback.setRadioQueue([buildTrack("a")], null);
  await startTrack(buildTrack("picked", { reason: undefined }));

  emitAudioStatus({ didJustFinish: true });

  expect(getPlayerState()).toMatchObject({ status: "idle", currentTrack: { title: "a" } });
});

test("the end of the queue fetches tracks that follow the recent ones", async () => {
  server.setResponse("GET /radio/queue", { items: [buildTrack("c")] });
  await startRadio(["a", "b"]);
  await playback.skipTrack();

  await playback.skipTrack();

  expect(server.getRequests("GET /radio/queue")[0].query.recentTrackId).toEqual(["a", "b"]);
  expect(getPlayerState().currentTrack.title).toBe("c");
});

test("a failed fetch of the next queue stops playback with the reason", async () => {
  await startRadio(["a"]);
  server.setSwitches({ isUnreachable: true });

  await playback.skipTrack();

  expect(getPlayerState().status).toBe("idle");
  expect(getToastMessage()).toMatch("can't reach Earshot");
});

test("a queue that arrives after a reset does not play", async () => {
  await startRadio(["a"]);
  const skipPromise = playback.skipTrack();

  playback.resetPlayer();
  await skipPromise;

  expect(getPlayerState()).toEqual(usePlayerStore.getInitialState());
});

test("a broken track is skipped", async () => {
  await startRadio(["a", "b"]);

  emitAudioStatus({ error: "Source error" });

  expect(getPlayerState()).toMatchObject({ status: "loading", currentTrack: { title: "b" } });
});

test("three consecutive broken tracks stop the radio", async () => {
  await startRadio(["a", "b", "c", "d"]);

  for (let count = 0; count < 3; count++) emitAudioStatus({ error: "Source error" });

  expect(getPlayerState().status).toBe("idle");
  expect(getToastMessage()).toMatch("Check your connection");
});

test("a track that plays resets the failure count", async () => {
  await startRadio(["a", "b", "c", "d"]);
  emitAudioStatus({ error: "Source error" });
  emitAudioStatus({ error: "Source error" });
  emitAudioStatus({ playing: true, currentTime: 1 });

  emitAudioStatus({ error: "Source error" });

  expect(getPlayerState()).toMatchObject({ status: "loading", currentTrack: { title: "d" } });
});

test("a native exception stops a picked track with a message", async () => {
  audioModule.setAudioModeAsync.mockRejectedValueOnce(new Error("Session activation failed"));

  playback.toggleTrack(buildTrack("picked", { reason: undefined }));

  await waitFor(() => expect(getPlayerState().status).toBe("idle"));
  expect(getToastMessage()).toMatch("can't play");
});

test("a resume that iOS refuses during a call stops a picked track", async () => {
  const track = buildTrack("picked", { reason: undefined });
  await startTrack(track);
  playback.toggleTrack(track);
  audioPlayerMock.play.mockImplementationOnce(() => {
    throw new Error("Session activation failed");
  });

  playback.toggleTrack(track);

  expect(getPlayerState().status).toBe("idle");
});

test.each([
  ["a lock screen pause", { playing: false }, "paused"],
  ["buffering", { playing: false, isBuffering: true }, "playing"],
])("after %s the status is correct", async (cause, audioStatus, expectedStatus) => {
  await startRadio(["a"]);

  emitAudioStatus(audioStatus);

  expect(getPlayerState().status).toBe(expectedStatus);
});

test("a new queue keeps the track that is playing", async () => {
  await startRadio(["a", "b"]);

  playback.setRadioQueue([buildTrack("a"), buildTrack("c")], null);

  expect(getPlayerState()).toMatchObject({
    status: "playing",
    currentTrack: { title: "a" },
    upcomingTracks: [{ title: "c" }],
  });
});

test("removing the track that is playing unloads it", async () => {
  await startRadio(["a", "b"]);

  playback.removeTrack("a");

  expect(getPlayerState()).toMatchObject({ status: "idle", currentTrack: { title: "b" } });
});
