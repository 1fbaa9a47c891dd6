import { StyleSheet, View } from "react-native";

/** Lays out children horizontally, centred on the cross axis. */
export default function Row({ gap = 8, wraps = false, style, ...props }) {
  return <View style={[styles.row, wraps && styles.wrapping, { gap }, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
});
