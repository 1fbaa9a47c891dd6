import { use, useImperativeHandle, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import Text from "../ui/Text";
import FieldScrollContext from "./FieldScrollContext";

/**
 * A label above an input, and its error or hint below. A field that has no text input passes its
 * `field.ref` as `focusRef`, so that the form scrolls to it when it is the first invalid field.
 */
export default function FieldFrame({ focusRef, label, hint, error, style, children }) {
  const scrollToField = use(FieldScrollContext);
  const viewRef = useRef(null);
  useImperativeHandle(focusRef, () => ({ focus: () => scrollToField?.(viewRef.current) }));

  return (
    <View ref={viewRef} style={[styles.frame, style]}>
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
