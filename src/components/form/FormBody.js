import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes } from "../../constants/theme";
import ScreenFooter from "../ui/ScreenFooter";
import Text from "../ui/Text";
import SubmitButton from "./SubmitButton";

/** Scrolling fields, with the submit button in a footer that stays above the keyboard. */
export default function FormBody({ form, submitLabel, children }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + sizes.gutter}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View style={styles.fields}>{children}</View>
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
  fields: { gap: 20, padding: sizes.gutter, paddingBottom: 32 },
  errorSummary: { textAlign: "center" },
});
