// The app's one player. It contains no React, so the queue also advances in the background.
import { MAX_RECENT_TRACK_COUNT } from "../constants/apiLimits";
import { usePlayerStore } from "../stores/playerStore";
import { showErrorToast, showToast } from "../stores/toastStore";
import { createAudioOutput } from "./audioOutput";
import { getRadioQueue } from "./radioApi";

const MAX_CONSECUTIVE_FAILURES = 3;

const { getState, setState } = usePlayerStore;
const output = createAudioOutput(handleAudioStatus);

/** Pauses or resumes `track` if it is loaded, and otherwise starts it. */
export function toggleTrack(track) {
  const { currentTrack, status, isFetchingQueue } = getState();
  if (currentTrack?.id !== track.id || (status === "idle" && !isRadioTrack(track))) {
    interruptRadio(track);
  } else if (status === "idle") {
    startTrack(track);
  } else if (isFetchingQueue) {
    stopPlayback();
  } else if (status === "paused") {
    setState({ status: "playing" });
    output.resumeTrack();
  } else {
    setState({ status: "paused" });
    output.pauseTrack();
  }
}

/** Starts an upcoming radio track and drops the tracks before it. */
export function playUpcomingTrack(index) {
  const [track, ...upcomingTracks] = getState().upcomingTracks.slice(index);
  setState({ upcomingTracks });
  startTrack(track);
}

/** Starts the next radio track. At the end of the queue, it first fetches another queue. */
export async function skipTrack() {
  if (getState().upcomingTracks.length > 0) return playUpcomingTrack(0);

  const { currentTrack, radioArea, recentTrackIds } = getState();
  const isSuperseded = () =>
    getState().currentTrack !== currentTrack || getState().status !== "loading";
  output.pauseTrack();
  setState({ status: "loading", isFetchingQueue: true });
  try {
    const { items } = await getRadioQueue({ area: radioArea, recentTrackIds });
    if (isSuperseded()) return;
    if (items.length === 0) {
      stopPlayback();
      showToast("That's every track for now.", { tone: "info" });
      return;
    }
    setState({ upcomingTracks: items });
    playUpcomingTrack(0);
  } catch (error) {
    if (isSuperseded()) return;
    stopPlayback();
    showErrorToast(error);
  } finally {
    setState({ isFetchingQueue: false });
  }
}

export function seekTo(positionSec) {
  setState({ positionSec });
  output.seekTo(positionSec);
}

/** Queues `tracks` after the loaded track. An idle player cues the first one without playing. */
export function setRadioQueue(tracks, radioArea) {
  const { currentTrack, status } = getState();
  setState({ radioArea });
  if (status === "idle") cueTracks(tracks);
  else setState({ upcomingTracks: tracks.filter((track) => track.id !== currentTrack.id) });
}

/** Unloads the audio. The radio keeps its position in the queue. */
export function stopPlayback() {
  const { currentTrack, upcomingTracks } = getState();
  output.releasePlayer();
  setState({ status: "idle", positionSec: 0, consecutiveFailureCount: 0 });
  if (!isRadioTrack(currentTrack)) cueTracks(upcomingTracks);
}

/** Drops a deleted track from the player. */
export function removeTrack(trackId) {
  const upcomingTracks = getState().upcomingTracks.filter((track) => track.id !== trackId);
  setState({ upcomingTracks });
  if (getState().currentTrack?.id !== trackId) return;
  stopPlayback();
  cueTracks(upcomingTracks);
}

/** Unloads the audio and discards the queue and the listening history. */
export function resetPlayer() {
  output.releasePlayer();
  setState(usePlayerStore.getInitialState());
}

export function isRadioTrack(track) {
  return Boolean(track?.reason);
}

function cueTracks([currentTrack = null, ...upcomingTracks]) {
  setState({ currentTrack, upcomingTracks });
}

/** Starts a picked track. The interrupted radio track returns to the front of the queue. */
function interruptRadio(track) {
  const { currentTrack, upcomingTracks } = getState();
  const radioTracks = [currentTrack, ...upcomingTracks].filter(isRadioTrack);
  setState({ upcomingTracks: radioTracks });
  startTrack(track);
}

function startTrack(track) {
  const otherTrackIds = getState().recentTrackIds.filter((trackId) => trackId !== track.id);
  setState({
    currentTrack: track,
    status: "loading",
    positionSec: 0,
    isFetchingQueue: false,
    recentTrackIds: [...otherTrackIds, track.id].slice(-MAX_RECENT_TRACK_COUNT),
  });
  output.playTrack(track);
}

function handleAudioStatus({ error, didJustFinish, playing, isLoaded, isBuffering, currentTime }) {
  const { status, currentTrack, isFetchingQueue } = getState();
  if (isFetchingQueue) return;

  if (error) {
    handleTrackFailure();
  } else if (didJustFinish) {
    if (isRadioTrack(currentTrack)) skipTrack();
    else stopPlayback();
  } else if (playing && currentTime > 0) {
    setState({ status: "playing", positionSec: currentTime, consecutiveFailureCount: 0 });
  } else if (!playing && status === "playing" && isLoaded && !isBuffering) {
    // The system paused the native player, as it does for the lock screen or a call.
    setState({ status: "paused" });
  }
}

function handleTrackFailure() {
  const { currentTrack } = getState();
  const consecutiveFailureCount = getState().consecutiveFailureCount + 1;
  if (isRadioTrack(currentTrack) && consecutiveFailureCount < MAX_CONSECUTIVE_FAILURES) {
    setState({ consecutiveFailureCount });
    showToast(`“${currentTrack.title}” wouldn't play, so we skipped it.`, { tone: "warning" });
    skipTrack();
  } else {
    stopPlayback();
    showToast("We can't play that right now. Check your connection and try again.", {
      tone: "danger",
    });
  }
}
