import { StyleSheet } from "react-native";
import { colors, radii, shadows, sizes } from "../../constants/theme";
import CountBadge from "./CountBadge";
import Touchable from "./Touchable";

/** @param {{label: string, variant?: "filled" | "floating" | "outlined" | "plain"}} props */
export default function IconButton({
  icon: Icon,
  label,
  variant = "filled",
  color = colors.textStrong,
  isIconSolid = false,
  badgeCount,
  style,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon size={20} color={color} fill={isIconSolid ? color : "none"} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  filled: { backgroundColor: colors.fill },
  floating: { backgroundColor: colors.card, boxShadow: shadows.floating },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.borderStrong },
  badge: { top: -2, right: -2 },
});
