import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radii, shadows, sizes } from "../../constants/theme";
import Text from "./Text";
import Touchable from "./Touchable";

const CONTENT_COLORS = {
  primary: colors.textInverse,
  secondary: colors.textStrong,
  danger: colors.textInverse,
  disabled: colors.textBody,
};

/** @param {{variant?: "primary" | "secondary" | "danger"}} props */
export default function Button({
  label,
  icon: Icon,
  variant = "primary",
  isBusy = false,
  disabled = false,
  style,
  ...props
}) {
  const appearance = disabled ? "disabled" : variant;
  const color = CONTENT_COLORS[appearance];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[appearance], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator size="small" color={color} />}
      {!isBusy && Icon && <Icon size={18} color={color} />}
      <Text variant="button" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, textAlign: "center" },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.borderStrong },
  danger: { backgroundColor: colors.danger },
  disabled: { backgroundColor: colors.border },
});
