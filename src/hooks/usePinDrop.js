import { useEffect, useEffectEvent, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { PIN_DROP_TOTAL_MS } from "../constants/mapDefaults";

/**
 * Splits `pins` into those that are dropping in and those that have landed. A pin drops only if
 * none of its gigs has been on the map before, and only while the camera is settled.
 */
export default function usePinDrop(pins, gigs, isSettled) {
  const [landedGigIds, setLandedGigIds] = useState(() => new Set());
  const isMotionReduced = useReducedMotion();
  const hasLanded = (pin) => isMotionReduced || pin.gigs.some((gig) => landedGigIds.has(gig.id));
  const droppingPins = isSettled ? pins.filter((pin) => !hasLanded(pin)) : [];
  const isDropping = droppingPins.length > 0;

  function finishDrop() {
    if (isDropping) setLandedGigIds(new Set(gigs.map((gig) => gig.id)));
  }

  const handleTimeout = useEffectEvent(finishDrop);
  useEffect(() => {
    if (!isDropping) return;
    const timeoutId = setTimeout(() => handleTimeout(), PIN_DROP_TOTAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isDropping, landedGigIds]);

  return { landedPins: pins.filter(hasLanded), droppingPins, finishDrop };
}
