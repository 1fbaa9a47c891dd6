import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

/**
 * Darkens artwork with a `#RRGGBB` colour, so that light text below `textTop` is legible. A photo
 * may be light anywhere, so its upper part is dimmed too.
 */
export default function ArtworkScrim({ color, textTop, isOverPhoto = false }) {
  const upperAlpha = isOverPhoto ? "4D" : "00";
  return (
    <View style={StyleSheet.absoluteFill}>
      <LinearGradient
        colors={[`${color}${upperAlpha}`, `${color}BF`]}
        locations={[0.45, 1]}
        style={{ height: textTop }}
      />
      <LinearGradient colors={[`${color}BF`, `${color}D9`]} style={styles.textArea} />
    </View>
  );
}

const styles = StyleSheet.create({
  textArea: { flex: 1 },
});
