import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import useScreenSize from "../../hooks/useScreenSize";
import Artwork from "./Artwork";

export default function PosterFan() {
  if (useScreenSize().isShort) return null;
  return (
    <View style={styles.fan}>
      <Artwork seed="support act" styleId="rock" size={104} style={[styles.poster, styles.left]} />
      <Artwork seed="encore" styleId="jazz" size={128} style={[styles.poster, styles.center]} />
      <Artwork seed="right side" styleId="indie" size={104} style={[styles.poster, styles.right]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: "row", alignItems: "center", justifyContent: "center", paddingTop: 12 },
  poster: { borderRadius: radii.card, borderWidth: 4, borderColor: colors.page },
  left: { marginRight: -28, transform: [{ rotate: "-10deg" }] },
  center: { zIndex: 1 },
  right: { marginLeft: -28, transform: [{ rotate: "10deg" }] },
});
