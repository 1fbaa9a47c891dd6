import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

/** Darkens the lower part of artwork with a `#RRGGBB` colour, so that white text is legible. */
export default function ArtworkScrim({ color }) {
  return (
    <LinearGradient
      colors={[`${color}66`, `${color}00`, `${color}B3`, `${color}F2`]}
      locations={[0, 0.3, 0.68, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
