import { usePlayerStore } from "../stores/playerStore";
import { showToast } from "../stores/toastStore";
import { createAudioOutput } from "./audioOutput";

const { getState, setState } = usePlayerStore;

let outputPromise = null;

async function startTrack(track) {
  setState({ currentTrack: track, status: "loading", positionSec: 0 });
  outputPromise ??= createAudioOutput(handleStatus);
  const output = await outputPromise;
  output.loadTrack(track);
  output.play();
}

function handleStatus({ error, didJustFinish, playing, currentTime }) {
  if (error) showToast("That track won't play. Try again later.", { tone: "danger" });
  if (error || didJustFinish) stopPlayback();
  else if (playing) setState({ status: "playing", positionSec: currentTime });
}

/** Pauses or resumes `track` if it is loaded, and otherwise starts it. */
export async function toggleTrack(track) {
  const { currentTrack, status } = getState();
  if (currentTrack?.id !== track.id || status === "idle") return startTrack(track);
  setState({ status: status === "paused" ? "playing" : "paused" });
  const output = await outputPromise;
  return status === "paused" ? output.play() : output.pause();
}

function stopPlayback() {
  outputPromise?.then((output) => output.release());
  outputPromise = null;
  setState({ status: "idle", positionSec: 0 });
}
