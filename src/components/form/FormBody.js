import { useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes } from "../../constants/theme";
import ScreenFooter from "../ui/ScreenFooter";
import Text from "../ui/Text";
import FieldScrollContext from "./FieldScrollContext";
import SubmitButton from "./SubmitButton";

/** Scrolling fields, with the submit button in a footer that stays above the keyboard. */
export default function FormBody({ form, submitLabel, children }) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef(null);
  const fieldsRef = useRef(null);

  function scrollToField(fieldView) {
    Keyboard.dismiss();
    fieldView.measureLayout(fieldsRef.current, (x, y) =>
      scrollViewRef.current.scrollTo({ y: y - sizes.gutter, animated: !isMotionReduced }),
    );
  }
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + sizes.gutter}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View ref={fieldsRef} style={styles.fields}>
          <FieldScrollContext value={scrollToField}>{children}</FieldScrollContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {form.hasFieldErrors && (
            <Text variant="caption" color={colors.danger} style={styles.errorSummary}>
              Check the highlighted details.
            </Text>
          )}
          <SubmitButton form={form} label={submitLabel} />
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  fields: { gap: 16, padding: sizes.gutter, paddingBottom: 32 },
  errorSummary: { textAlign: "center" },
});
