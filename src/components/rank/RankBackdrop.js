import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { colors } from "../../constants/theme";

const RING_RADII = [24, 64, 104, 144, 184, 224, 264];

/** Fills its parent with the emerald gradient and rings of the rank card. */
export default function RankBackdrop() {
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.primary, colors.primaryDark]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.8, y: 0.9 }}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%">
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            cx="92%"
            cy={16}
            r={radius}
            fill="none"
            stroke={colors.card}
            strokeOpacity={0.06}
            strokeWidth={18}
          />
        ))}
      </Svg>
    </LinearGradient>
  );
}
