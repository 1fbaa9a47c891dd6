import { ScrollView, StyleSheet } from "react-native";
import usePagePadding from "../../hooks/usePagePadding";
import useRefreshControl from "../../hooks/useRefreshControl";

/** A padded column of cards. With `onRefresh` it supports pull to refresh. */
export default function ScreenScrollView({ onRefresh, contentContainerStyle, ...props }) {
  const refreshControl = useRefreshControl(onRefresh);
  const pagePadding = usePagePadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && refreshControl}
      contentContainerStyle={[styles.content, pagePadding, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12 },
});
