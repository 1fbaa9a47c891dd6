import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radii, shadows, sizes } from "../../constants/theme";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** A white pill that floats over the map. */
export default function MapButton({
  icon: Icon,
  label,
  color = colors.primary,
  isBusy = false,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      style={styles.pill}
      {...props}
    >
      {isBusy ? <ActivityIndicator size="small" color={color} /> : <Icon size={18} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
