import { useNavigation } from "@react-navigation/native";
import Bookmark from "lucide-react-native/icons/bookmark";
import BookmarkCheck from "lucide-react-native/icons/bookmark-check";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import useCurrentTime from "../../hooks/useCurrentTime";
import { usePlan } from "../../hooks/usePlans";
import useScreenSize from "../../hooks/useScreenSize";
import { useDistanceKm } from "../../hooks/useUserPosition";
import { formatGigStart } from "../../utils/gigTiming";
import { formatDistance } from "../../utils/numberFormats";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import IconButton from "../ui/IconButton";
import IconSquare from "../ui/IconSquare";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

export default function NextGigCard({ gig }) {
  if (gig) return <ScheduledGigCard gig={gig} />;
  return (
    <Card style={styles.card}>
      <DetailRow
        icon={CalendarHeart}
        tone="neutral"
        title={<Text variant="label">No gigs announced</Text>}
        subtitle="Follow them to hear about the next one."
      />
    </Card>
  );
}

function ScheduledGigCard({ gig }) {
  const navigation = useNavigation();
  const distanceKm = useDistanceKm(gig);
  const { isPlanned, togglePlan } = usePlan(gig);
  const { isNarrow } = useScreenSize();
  const start = formatGigStart(gig, useCurrentTime());
  return (
    <Card style={[styles.card, styles.row]}>
      <Touchable
        aria-label={`Next gig: ${start} at ${gig.placeName}`}
        style={styles.gig}
        onPress={() => navigation.navigate("GigDetail", { gigId: gig.id })}
      >
        {!isNarrow && <IconSquare icon={CalendarHeart} />}
        <View style={styles.lines}>
          <Text variant="overline" color={colors.primary}>
            Next gig
          </Text>
          <Text variant="label">{start}</Text>
          <Text variant="caption" numberOfLines={1}>
            {gig.placeName}
            {distanceKm !== null && ` · ${formatDistance(distanceKm)}`}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={isPlanned ? BookmarkCheck : Bookmark}
        label={isPlanned ? "Remove from plans" : "Add to plans"}
        variant="outlined"
        color={isPlanned ? colors.textInverse : colors.textStrong}
        style={isPlanned && styles.planned}
        onPress={togglePlan}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 16, padding: 12 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  gig: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingLeft: 4 },
  lines: { flex: 1 },
  planned: { borderColor: colors.primary, backgroundColor: colors.primary },
});
