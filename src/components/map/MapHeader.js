import Search from "lucide-react-native/icons/search";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, shadows, sizes } from "../../constants/theme";
import { useAreaName } from "../../hooks/usePlaces";
import { formatDistance } from "../../utils/numberFormats";
import ConnectivityBanner from "../ui/ConnectivityBanner";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import StyleChips from "./StyleChips";
import WhenFilter from "./WhenFilter";

/** The filters of a `useGigSearch`, floating over the map. `children` are centred below them. */
export default function MapHeader({ search, onAreaPress, children }) {
  const insets = useSafeAreaInsets();
  const areaName = useAreaName(search.filters.area);
  const radius = search.data && formatDistance(search.data.radiusKm);

  return (
    <View style={[styles.header, { top: insets.top + 10 }]}>
      <Row gap={4} style={styles.bar}>
        <Touchable
          aria-label={radius ? `Area: ${areaName}, ${radius}` : `Area: ${areaName}`}
          style={styles.areaButton}
          onPress={onAreaPress}
        >
          <View style={styles.icon}>
            {search.isFetching ? (
              <ActivityIndicator size="small" color={colors.primary} />
            ) : (
              <Search size={20} color={colors.textMuted} />
            )}
          </View>
          <View style={styles.areaLabel}>
            <Text variant="subheading" numberOfLines={1}>
              {areaName}
            </Text>
            {radius && <Text variant="caption">{radius}</Text>}
          </View>
        </Touchable>
        <WhenFilter filters={search.filters} />
      </Row>
      <StyleChips search={search} isFloating />
      <View style={styles.notices}>
        <ConnectivityBanner updatedAtMs={search.dataUpdatedAt} style={styles.banner} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
  bar: {
    marginHorizontal: sizes.gutter,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  areaButton: { flex: 1, minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center" },
  icon: { width: 38, alignItems: "center" },
  areaLabel: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 6,
  },
  notices: {
    alignItems: "center",
    gap: 8,
    marginHorizontal: sizes.gutter,
    pointerEvents: "box-none",
  },
  banner: { maxWidth: "100%", borderRadius: radii.pill },
});
