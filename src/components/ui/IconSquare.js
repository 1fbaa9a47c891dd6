import { StyleSheet, View } from "react-native";
import { radii, tones } from "../../constants/theme";

/** A line icon on a tinted square, or on a disc with `isRound`. */
export default function IconSquare({ icon: Icon, tone = "success", size = 40, isRound, style }) {
  const shape = { width: size, height: size, borderRadius: isRound ? radii.pill : radii.icon };
  return (
    <View style={[styles.square, shape, { backgroundColor: tones[tone].fill }, style]}>
      <Icon size={Math.round(size * 0.45)} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: "center", justifyContent: "center" },
});
