import { Linking, Platform } from "react-native";
import { showToast } from "../stores/toastStore";

function buildDirectionsUrl({ lat, lng, name }) {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  if (Platform.OS !== "android") return `https://maps.apple.com/?daddr=${point}`;
  // Parentheses delimit the label of a geo: URL, and encodeURIComponent leaves them unescaped.
  const label = encodeURIComponent(name.replace(/[()]/g, ""));
  return `geo:${point}?q=${point}(${label})`;
}

/**
 * Opens the phone's maps app at a destination.
 *
 * @param {{lat: number, lng: number, name: string}} destination
 */
export async function openDirections(destination) {
  try {
    await Linking.openURL(buildDirectionsUrl(destination));
  } catch {
    showToast("We couldn't find a maps app on this phone.", { tone: "warning" });
  }
}
