import { usePositionStore } from "../stores/positionStore";
import { calculateDistanceKm } from "../utils/geography";

/** Returns the latest position, or null without permission or a fix. */
export function useUserPosition() {
  return usePositionStore((state) => state.position);
}

/** Returns the user's distance from `point`, or null when either is unknown. */
export function useDistanceKm(point) {
  const position = useUserPosition();
  return position && point ? calculateDistanceKm(position, point) : null;
}
