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

/** Creates the native player. `onStatus` receives each expo-audio `AudioStatus`. */
export async function createAudioOutput(onStatus) {
  await setAudioModeAsync(AUDIO_MODE);
  const player = createAudioPlayer(null, PLAYER_OPTIONS);
  const subscription = player.addListener("playbackStatusUpdate", onStatus);

  return {
    loadTrack({ audioUrl, title, bandName, bandPhotoUrl }) {
      player.replace({ uri: resolveApiUrl(audioUrl) });
      // Without lock screen controls, Android ends background playback after about three minutes.
      player.setActiveForLockScreen(true, {
        title,
        artist: bandName,
        ...(bandPhotoUrl && { artworkUrl: resolveApiUrl(bandPhotoUrl) }),
      });
    },
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
    release() {
      subscription.remove();
      player.pause();
      player.setActiveForLockScreen(false);
      player.remove();
      player.release();
    },
  };
}
