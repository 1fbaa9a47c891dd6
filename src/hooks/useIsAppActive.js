import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** Returns false while the app is in the background. */
export default function useIsAppActive() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
