import { StyleSheet } from "react-native";
import { colors, radii, sizes, tones } from "../../constants/theme";
import Row from "../ui/Row";

/** The outline of an input, with its focus and error borders. */
export default function InputBox({ isFocused, hasError, isDisabled, style, children }) {
  return (
    <Row
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: 16,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${tones.success.border}` },
  disabled: { borderColor: colors.border, backgroundColor: colors.fill },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 3px ${tones.danger.fill}` },
});
