const MEDIA_PLAY_ERROR_NAMES = ["AbortError", "NotSupportedError"];

/**
 * expo-audio's web player discards the promise of `HTMLMediaElement.play()`, which rejects on a
 * quick skip or a broken track. The player reports the broken track in a status event as well.
 */
export default function ignoreMediaPlayRejections() {
  window.addEventListener("unhandledrejection", (event) => {
    if (MEDIA_PLAY_ERROR_NAMES.includes(event.reason?.name)) event.preventDefault();
  });
}
