import { memo, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { RADAR_COLORS } from "../../constants/mapDefaults";
import { colors, radii } from "../../constants/theme";

const RADAR_SIZE = 250;
const DOT_SIZE = { width: 22, height: 22 };
const PULSE_TIMING = { duration: 4200, easing: Easing.linear };
const RING_PHASES = [0, 1 / 3, 2 / 3];

/** The dot is a marker, so it stays on the map while the radar is hidden during a gesture. */
export function buildPositionMarker(position) {
  return {
    key: "position",
    point: position,
    size: DOT_SIZE,
    anchorY: 0.5,
    zIndex: 0,
    label: "Your location",
    content: <View style={styles.dot} />,
  };
}

/** Rings that spread from the screen position `x, y`. They animate on the UI thread. */
export default memo(function PositionRadar({ x, y }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, PULSE_TIMING), -1));
  }, [progress]);

  return (
    <View style={[styles.radar, { left: x - RADAR_SIZE / 2, top: y - RADAR_SIZE / 2 }]}>
      {RING_PHASES.map((phase) => (
        <RadarRing key={phase} phase={phase} progress={progress} />
      ))}
    </View>
  );
});

function RadarRing({ phase, progress }) {
  const pulseStyle = useAnimatedStyle(() => {
    const spread = (progress.get() + phase) % 1;
    return {
      opacity: interpolate(spread, [0, 0.25, 0.7, 1], [0, 1, 0.7, 0]),
      transform: [{ scale: interpolate(spread, [0, 1], [0.1, 1]) }],
    };
  });
  return <Animated.View style={[styles.ring, pulseStyle]} />;
}

const styles = StyleSheet.create({
  radar: { position: "absolute", width: RADAR_SIZE, height: RADAR_SIZE, pointerEvents: "none" },
  ring: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: RADAR_COLORS.edge,
    backgroundColor: RADAR_COLORS.fill,
  },
  dot: {
    ...DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
});
