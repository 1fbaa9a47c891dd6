import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import Text from "../ui/Text";

/** A label above an input, and its error or hint below. */
export default function FieldFrame({ label, hint, error, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      <Text variant="overline">{label}</Text>
      {children}
      {Boolean(error) && (
        <Text role="alert" aria-live="polite" variant="caption" color={colors.danger}>
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 8 },
});
