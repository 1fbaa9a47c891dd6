import { StyleSheet } from "react-native";
import { colors, sizes } from "../../constants/theme";
import Text from "./Text";
import Touchable from "./Touchable";

export default function TextButton({ label, color = colors.primary, disabled, style, ...props }) {
  return (
    <Touchable aria-label={label} disabled={disabled} style={[styles.button, style]} {...props}>
      <Text variant="label" color={disabled ? colors.textMuted : color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
