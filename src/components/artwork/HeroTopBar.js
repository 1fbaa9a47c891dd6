import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes } from "../../constants/theme";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Text from "../ui/Text";

/**
 * The back button and the round actions (`children`) that stay above an ArtworkHero. With
 * `isSolid`, from `useHeroScroll`, it becomes a white header that shows `title`. With `isInline`
 * it takes up space instead of covering the page.
 */
export default function HeroTopBar({ title, isSolid, isInline = false, children }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSolid ? 1 : 0, { duration: 150 }),
  }));

  return (
    <Row
      style={[
        styles.bar,
        !isInline && styles.overlay,
        !isSolid && styles.transparent,
        { paddingTop: insets.top + 10 },
      ]}
    >
      {isFocused && !isSolid && <StatusBar style="light" />}
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, fadeStyle]} />
      <IconButton
        icon={ChevronLeft}
        label="Back"
        variant="floating"
        onPress={() => navigation.goBack()}
      />
      <Text aria-hidden variant="heading" numberOfLines={1} style={styles.title}>
        {isSolid && title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    paddingHorizontal: sizes.gutter,
    paddingBottom: 10,
  },
  overlay: { position: "absolute", top: 0, left: 0, right: 0 },
  transparent: { pointerEvents: "box-none" },
  background: {
    pointerEvents: "none",
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { flex: 1, marginLeft: 4 },
});
