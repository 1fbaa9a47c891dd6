import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

/**
 * Darkens the lower part of artwork with a `#RRGGBB` colour, so that light text is legible. A photo
 * may be light anywhere, so its upper part is dimmed too.
 */
export default function ArtworkScrim({ color, isOverPhoto = false }) {
  const upperAlpha = isOverPhoto ? "4D" : "00";
  return (
    <LinearGradient
      colors={[`${color}${upperAlpha}`, `${color}B3`, `${color}E6`]}
      locations={[0.36, 0.68, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
