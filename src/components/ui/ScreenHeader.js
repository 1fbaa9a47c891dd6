import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes } from "../../constants/theme";
import IconButton from "./IconButton";
import Row from "./Row";
import Text from "./Text";

/**
 * A stack screen's header with a back button, or a tab's larger header with `isTab`.
 * `title` is text or an element, and `children` are the round actions.
 */
export default function ScreenHeader({ title, subtitle, isTab = false, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Row style={[styles.header, { paddingTop: insets.top + 10 }]}>
      {!isTab && (
        <IconButton
          icon={ChevronLeft}
          label="Back"
          variant="plain"
          style={styles.backButton}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.titles}>
        {typeof title === "string" ? (
          <Text role="heading" variant={isTab ? "title" : "heading"} numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    paddingHorizontal: sizes.gutter,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  backButton: { marginLeft: -12, marginRight: -4 },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: "center" },
});
