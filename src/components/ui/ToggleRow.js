import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { colors, radii } from "../../constants/theme";
import DetailRow from "./DetailRow";
import Touchable from "./Touchable";

const THUMB_TRAVEL = 20;

/** A switch whose whole row is the touch target. */
export default function ToggleRow({ icon, tone, title, subtitle, value, onChange, disabled }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <DetailRow icon={icon} tone={tone} title={title} subtitle={subtitle}>
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </DetailRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.inputBorder },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.card },
});
