import { useNavigation } from "@react-navigation/native";
import List from "lucide-react-native/icons/list";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { colors, radii, shadows, sizes } from "../../constants/theme";
import { formatCount } from "../../utils/numberFormats";
import Skeleton from "../skeletons/Skeleton";
import SkeletonBlock from "../skeletons/SkeletonBlock";
import Row from "../ui/Row";
import MapButton from "./MapButton";

/** The list and Near me buttons, between `children` and `carousel`, all raised by `bottomInset`. */
export default function MapFooter({ search, nearMe, bottomInset, carousel, children }) {
  const raisedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-bottomInset) }],
  }));

  return (
    <Animated.View style={[styles.footer, raisedStyle]}>
      {children}
      <Row style={styles.buttons}>
        <View>
          <GigListButton search={search} />
        </View>
        <MapButton
          icon={LocateFixed}
          label="Near me"
          isBusy={nearMe.isLocating}
          onPress={() => nearMe.searchNearMe()}
        />
      </Row>
      {carousel}
    </Animated.View>
  );
}

function GigListButton({ search: { data, isLoading } }) {
  const navigation = useNavigation();
  if (!data) {
    return (
      isLoading && (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock width={72} />
        </Skeleton>
      )
    );
  }

  const label = formatCount(data.totalCount, "gig");
  return (
    <MapButton
      icon={List}
      label={label}
      aria-label={`List ${label}`}
      color={colors.textStrong}
      onPress={() => navigation.navigate("GigList")}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    position: "absolute",
    left: sizes.gutter,
    right: sizes.gutter,
    // Leaves the map's logo and attribution uncovered.
    bottom: 34,
    gap: 12,
    pointerEvents: "box-none",
  },
  skeleton: {
    padding: 16,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  buttons: { justifyContent: "space-between", pointerEvents: "box-none" },
});
