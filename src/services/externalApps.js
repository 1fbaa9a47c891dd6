import { Linking, Platform } from "react-native";
import { showToast } from "../stores/toastStore";

async function openApp(sendRequest, failureMessage) {
  try {
    await sendRequest();
  } catch {
    showToast(failureMessage, { tone: "warning" });
  }
}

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
export function openDirections(destination) {
  return openApp(
    () => Linking.openURL(buildDirectionsUrl(destination)),
    "We couldn't find a maps app on this phone.",
  );
}

export function openWebPage(url) {
  return openApp(() => Linking.openURL(url), "We couldn't find a browser on this phone.");
}

export function openPhoneSettings() {
  return openApp(() => Linking.openSettings(), "We couldn't open your phone's settings.");
}

/** Explains a denied permission, with a link to the phone's settings. */
export function showPermissionToast(message) {
  const action = { label: "Settings", onPress: openPhoneSettings };
  showToast(message, { tone: "warning", action });
}
