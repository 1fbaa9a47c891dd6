import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import Text from "./Text";

/** An absolutely positioned unread count. It renders nothing for 0. */
export default function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="captionStrong" maxFontSizeMultiplier={1.15} style={styles.count}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    minWidth: 20,
    paddingHorizontal: 4,
    alignItems: "center",
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.badge,
  },
  count: { fontSize: 11, lineHeight: 16, color: colors.textInverse },
});
