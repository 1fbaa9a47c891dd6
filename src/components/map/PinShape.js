import { StyleSheet, View } from "react-native";
import { Ellipse, Path, Svg } from "react-native-svg";
import { colors } from "../../constants/theme";

export const PIN_HEIGHT_RATIO = 1.25;
const TEARDROP_PATH = "M16.6 40.6 L6 30 A17 17 0 1 1 30 30 L19.4 40.6 Q18 42 16.6 40.6 Z";

/** A teardrop of width `size` with an icon. Its tip is at the bottom centre. */
export default function PinShape({ icon: Icon, color, size }) {
  return (
    <View>
      <Svg width={size} height={size * PIN_HEIGHT_RATIO} viewBox="0 0 36 45">
        <Ellipse cx={18} cy={42} rx={8} ry={3} fill={colors.textStrong} opacity={0.16} />
        <Path d={TEARDROP_PATH} fill={color} stroke={colors.card} strokeWidth={2} />
      </Svg>
      <View style={[styles.icon, { width: size, height: size }]}>
        <Icon size={Math.round(size * 0.47)} color={colors.textInverse} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: "absolute", alignItems: "center", justifyContent: "center" },
});
