import { ScrollView, StyleSheet } from "react-native";
import { sizes } from "../../constants/theme";
import useRefreshControl from "../../hooks/useRefreshControl";

/** A padded column of cards. With `onRefresh` it supports pull to refresh. */
export default function ScreenScrollView({ onRefresh, contentContainerStyle, ...props }) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && refreshControl}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, padding: sizes.gutter, paddingBottom: 40 },
});
