import { StyleSheet, View } from "react-native";
import { radii, tones } from "../../constants/theme";
import Text from "./Text";

/** @param {{label: string, tone?: keyof typeof tones}} props */
export default function StatusPill({ label, tone = "neutral", style }) {
  const { text, fill, border } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill, borderColor: border }, style]}>
      <Text variant="overline" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.pill, borderWidth: 1 },
  label: { letterSpacing: 0.7 },
});
