import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes } from "../../constants/theme";

/** Holds a stack screen's main action, above the home indicator. */
export default function ScreenFooter({ style, ...props }) {
  const insets = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: insets.bottom + 12 }, style]} {...props} />;
}

const styles = StyleSheet.create({
  footer: {
    gap: 8,
    paddingTop: 12,
    paddingHorizontal: sizes.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
