import { StyleSheet, View } from "react-native";

/** Wraps chips. Their touch targets provide the vertical spacing. */
export default function ChipGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
