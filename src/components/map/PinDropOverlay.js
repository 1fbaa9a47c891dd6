import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { PIN_DROP_TOTAL_MS } from "../../constants/mapDefaults";
import { calculateDistanceKm } from "../../utils/geography";
import { projectPoint } from "../../utils/mapProjection";
import Touchable from "../ui/Touchable";
import { buildPinMarker } from "./GigPin";

const DROP_HEIGHT = 44;
const DROP_TIMING = { duration: 450, easing: Easing.bounce };
const MAX_STAGGER_MS = 110;
const FADE_IN_PROGRESS = 0.3;
// Covers the frames in which the map draws the static marker that replaces the pin.
const HANDOVER_ANIMATION = FadeOut.duration(200);

/** Drops pins onto the map one at a time, nearest to `origin` first. */
export default function PinDropOverlay({ pins, origin, camera, size, onPinPress }) {
  const getDistanceKm = (pin) => calculateDistanceKm(origin, pin.point);
  const orderedPins = [...pins].sort(
    (first, second) => getDistanceKm(first) - getDistanceKm(second),
  );
  const staggerMs = Math.min(
    MAX_STAGGER_MS,
    (PIN_DROP_TOTAL_MS - DROP_TIMING.duration) / pins.length,
  );

  return orderedPins.map((pin, index) => (
    <DroppingPin
      key={pin.id}
      marker={buildPinMarker(pin, { onPress: () => onPinPress(pin) })}
      position={projectPoint(pin.point, camera, size)}
      initialDelayMs={index * staggerMs}
    />
  ));
}

/** Hidden from screen readers, which would lose their focus when the marker replaces it. */
function DroppingPin({ marker, position, initialDelayMs }) {
  const [delayMs] = useState(initialDelayMs);
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, DROP_TIMING)));
  }, [progress, delayMs]);
  const dropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() / FADE_IN_PROGRESS),
    transform: [{ translateY: (progress.get() - 1) * DROP_HEIGHT }],
  }));
  const left = position.x - marker.size.width / 2;
  const top = position.y - marker.size.height * marker.anchorY;

  return (
    <Animated.View aria-hidden exiting={HANDOVER_ANIMATION} style={[styles.pin, { left, top }]}>
      <Touchable focusable={false} onPress={marker.onPress}>
        <Animated.View style={dropStyle}>{marker.content}</Animated.View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pin: { position: "absolute" },
});
