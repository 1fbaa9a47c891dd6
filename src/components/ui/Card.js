import { StyleSheet, View } from "react-native";
import { colors, radii, shadows } from "../../constants/theme";
import Touchable from "./Touchable";

/** A white card, which is a button when it has `onPress`. */
export default function Card({ style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: 12,
    padding: 16,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
