import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";

/**
 * Darkens artwork so that light text below `textTop` is legible. A poster takes `posterColor`,
 * as `#RRGGBB`. A photo takes a neutral colour, which does not tint faces.
 */
export default function ArtworkScrim({ posterColor, textTop, isOverPhoto }) {
  const color = isOverPhoto ? colors.textStrong : posterColor;
  return (
    <View style={StyleSheet.absoluteFill}>
      <LinearGradient
        colors={[`${color}00`, `${color}26`, `${color}CC`]}
        locations={[0.4, 0.62, 1]}
        style={{ height: textTop }}
      />
      <LinearGradient colors={[`${color}CC`, `${color}E0`]} style={styles.textArea} />
    </View>
  );
}

const styles = StyleSheet.create({
  textArea: { flex: 1 },
});
