import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Path, Svg } from "react-native-svg";
import { colors } from "../../constants/theme";
import useLayoutSize from "../../hooks/useLayoutSize";
import CountBadge from "../ui/CountBadge";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const DISC_SIZE = 42;
const CURVE_WIDTH = 78;
const CURVE_HEIGHT = 14;
const CURVE_PATH = "M0 14.5 C18 14.5 20 0.5 39 0.5 C58 0.5 60 14.5 78 14.5";
const SLIDE_SPRING = { duration: 320, dampingRatio: 0.8 };

export default function MainTabBar({ state, descriptors, navigation }) {
  const insets = useSafeAreaInsets();
  const [size, updateSize] = useLayoutSize();
  const tabWidth = size.width / state.routes.length;
  const indicatorOffset = tabWidth * (state.index + 0.5) - CURVE_WIDTH / 2;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(indicatorOffset, SLIDE_SPRING) }],
  }));
  const ActiveIcon = descriptors[state.routes[state.index].key].options.tabBarIcon;

  function selectTab(route) {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}
      onLayout={updateSize}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          label={route.name}
          options={descriptors[route.key].options}
          isActive={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
      <Animated.View style={[styles.indicator, slideStyle]}>
        <Svg width={CURVE_WIDTH} height={CURVE_HEIGHT + 2}>
          <Path d={`${CURVE_PATH} V16 H0 Z`} fill={colors.card} />
          <Path d={CURVE_PATH} fill="none" stroke={colors.border} />
        </Svg>
        <View style={styles.disc}>
          <ActiveIcon size={20} color={colors.textInverse} />
        </View>
      </Animated.View>
    </View>
  );
}

function TabButton({ label, options, isActive, onPress }) {
  const { tabBarIcon: Icon, tabBarBadge: badgeCount } = options;
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount ? `${label}, ${badgeCount} new` : label}
      aria-selected={isActive}
      style={styles.tab}
      onPress={onPress}
    >
      <View style={isActive && styles.hidden}>
        <Icon size={24} color={colors.textMuted} strokeWidth={1.8} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant={isActive ? "captionStrong" : "caption"}
        color={isActive ? colors.primary : colors.textMuted}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, alignItems: "center", gap: 5, paddingTop: 11, paddingBottom: 2 },
  hidden: { opacity: 0 },
  badge: { top: -6, right: -12 },
  indicator: {
    position: "absolute",
    top: -CURVE_HEIGHT - 1,
    left: 0,
    alignItems: "center",
    pointerEvents: "none",
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    marginTop: -8,
    borderRadius: DISC_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.primary,
  },
});
