import Guitar from "lucide-react-native/icons/guitar";
import Users from "lucide-react-native/icons/users";
import { StyleSheet, View } from "react-native";
import { formatStyleNames } from "../../constants/musicStyles";
import { colors, tones } from "../../constants/theme";
import useCurrentTime from "../../hooks/useCurrentTime";
import { describeDeadline, formatTimeAndFee, SLOT_STATUSES } from "../../utils/bookingStatus";
import { formatCount } from "../../utils/numberFormats";
import Card from "../ui/Card";
import DateTile from "../ui/DateTile";
import IconLabel from "../ui/IconLabel";
import Row from "../ui/Row";
import StatusPill from "../ui/StatusPill";
import Text from "../ui/Text";

/** A slot as its publisher sees it. */
export default function SlotCard({ slot, onPress }) {
  const nowMs = useCurrentTime();
  const styleNames = formatStyleNames(slot.styles);
  const isUnfilled = slot.state === "open" || slot.state === "negotiating";
  return (
    <Card style={styles.card} onPress={onPress}>
      <DateTile localDateTime={slot.startsAtLocal} />
      <View style={styles.details}>
        <Row wraps gap={4} style={styles.title}>
          <Text variant="subheading">{formatTimeAndFee(slot)}</Text>
          <StatusPill {...SLOT_STATUSES[slot.state]} />
        </Row>
        <Text variant="caption" numberOfLines={1}>
          {isUnfilled ? `${describeDeadline(slot, nowMs)} · ${styleNames}` : styleNames}
        </Text>
        <IconLabel
          variant="captionStrong"
          numberOfLines={slot.bookedBandName ? 1 : 2}
          {...describeApplications(slot)}
        />
      </View>
    </Card>
  );
}

function describeApplications({ state, bookedBandName, applicationCount, unansweredCount }) {
  if (state === "filled") return { icon: Guitar, label: bookedBandName, color: colors.primary };
  if (bookedBandName) return { icon: Guitar, label: `Cancelled: ${bookedBandName}` };

  const label = formatCount(applicationCount, "application");
  if (unansweredCount === 0) return { icon: Users, label };
  return {
    icon: Users,
    label: `${label}, ${unansweredCount} to answer`,
    color: tones.warning.text,
  };
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "flex-start", padding: 12 },
  details: { flex: 1, gap: 3 },
  title: { justifyContent: "space-between" },
});
