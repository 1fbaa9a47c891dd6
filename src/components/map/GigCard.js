import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import useCurrentTime from "../../hooks/useCurrentTime";
import useScreenSize from "../../hooks/useScreenSize";
import { useDistanceKm } from "../../hooks/useUserPosition";
import { formatGigStart } from "../../utils/gigTiming";
import { formatDistance } from "../../utils/numberFormats";
import Artwork from "../artwork/Artwork";
import Row from "../ui/Row";
import StyleTag from "../ui/StyleTag";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import VenueName from "../venue/VenueName";

/** A gig in the map's sheet. It opens Gig detail. */
export default function GigCard({ gig, isCompact, showsPlace }) {
  const navigation = useNavigation();
  const nowMs = useCurrentTime();
  const { isNarrow } = useScreenSize();
  const distanceKm = useDistanceKm(gig);

  return (
    <Touchable
      style={styles.card}
      onPress={() => navigation.navigate("GigDetail", { gigId: gig.id })}
    >
      <Artwork
        seed={gig.bandId}
        styleId={gig.style}
        photoUrl={gig.bandPhotoUrl}
        size={isCompact ? 68 : 108}
      />
      <View style={[styles.lines, !isCompact && styles.spacedLines]}>
        <Text variant="overline" color={colors.primary}>
          {formatGigStart(gig, nowMs)}
        </Text>
        <Text variant={isCompact ? "subheading" : "heading"} numberOfLines={2}>
          {gig.bandName}
        </Text>
        {showsPlace && (
          <Row gap={4}>
            <VenueName name={gig.placeName} isVerified={gig.venueVerified} variant="body" />
            {distanceKm !== null && (
              <Text style={styles.fixed}>{`· ${formatDistance(distanceKm)}`}</Text>
            )}
          </Row>
        )}
        <View style={styles.tags}>
          <StyleTag styleId={gig.style} />
          <Text variant="label" numberOfLines={1}>
            {gig.priceNote}
          </Text>
        </View>
      </View>
      {!isNarrow && <ChevronRight size={18} color={colors.textMuted} style={styles.chevron} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 14 },
  lines: { flex: 1 },
  spacedLines: { gap: 4 },
  chevron: { marginLeft: -10 },
  tags: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  fixed: { flexShrink: 0 },
});
