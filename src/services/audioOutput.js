import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { resolveApiUrl } from "../lib/apiClient";

// Lock screen controls require "doNotMix".
const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: "doNotMix",
};
// iOS suspends a background app whose audio session ends between two tracks.
const PLAYER_OPTIONS = { updateInterval: 250, keepAudioSessionActive: true };
// iOS would treat a track whose duration has not loaded as a live stream, which has no seek bar.
const LOCK_SCREEN_OPTIONS = { isLiveStream: false };
const SEEK_TOLERANCE_MS = 0;

/**
 * Wraps the native player, which exists from the first `playTrack` until `releasePlayer`.
 * `onStatus` receives each expo-audio `AudioStatus`, and `{error}` when a native call throws.
 */
export function createAudioOutput(onStatus) {
  let player = null;
  let subscription = null;
  let requestedTrack = null;

  function createPlayer(metadata) {
    player = createAudioPlayer(null, PLAYER_OPTIONS);
    subscription = player.addListener("playbackStatusUpdate", onStatus);
    // Without lock screen controls, Android ends background playback after about three minutes.
    // On iOS each activation adds another handler for the headset button, so it happens only here.
    player.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
  }

  async function playTrack(track) {
    requestedTrack = track;
    try {
      if (!player) await setAudioModeAsync(AUDIO_MODE);
      if (requestedTrack !== track) return;
      const metadata = buildLockScreenMetadata(track);
      if (player) player.updateLockScreenMetadata(metadata);
      else createPlayer(metadata);
      player.replace({ uri: resolveApiUrl(track.audioUrl) });
      player.play();
    } catch (error) {
      onStatus({ error });
    }
  }

  function resumeTrack() {
    try {
      player?.play();
    } catch (error) {
      // iOS refuses to activate the audio session during a call.
      onStatus({ error });
    }
  }

  async function seekTo(positionSec) {
    try {
      await player?.seekTo(positionSec, SEEK_TOLERANCE_MS, SEEK_TOLERANCE_MS);
    } catch (error) {
      if (player) onStatus({ error });
    }
  }

  function releasePlayer() {
    subscription?.remove();
    if (player) {
      player.pause();
      player.setActiveForLockScreen(false);
      player.remove();
      player.release();
    }
    player = null;
    subscription = null;
    requestedTrack = null;
  }

  return {
    playTrack,
    resumeTrack,
    pauseTrack: () => player?.pause(),
    seekTo,
    releasePlayer,
  };
}

function buildLockScreenMetadata({ title, bandName, bandPhotoUrl }) {
  return {
    title,
    artist: bandName,
    ...(bandPhotoUrl && { artworkUrl: resolveApiUrl(bandPhotoUrl) }),
  };
}
