import Guitar from "lucide-react-native/icons/guitar";
import Hourglass from "lucide-react-native/icons/hourglass";
import Users from "lucide-react-native/icons/users";
import { StyleSheet, View } from "react-native";
import { colors, tones } from "../../constants/theme";
import useCurrentTime from "../../hooks/useCurrentTime";
import { formatStyleNames } from "../../utils/bookingProfiles";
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
  return (
    <Card style={styles.card} onPress={onPress}>
      <DateTile localDateTime={slot.startsAtLocal} />
      <View style={styles.details}>
        <Row wraps gap={4} style={styles.title}>
          <Text variant="subheading">{formatTimeAndFee(slot)}</Text>
          <StatusPill {...SLOT_STATUSES[slot.state]} />
        </Row>
        <Text variant="caption" numberOfLines={1}>
          {formatStyleNames(slot.styles)}
        </Text>
        <Row wraps style={styles.facts}>
          <ApplicationCount slot={slot} />
          <SlotOutcome slot={slot} />
        </Row>
      </View>
    </Card>
  );
}

function ApplicationCount({ slot: { applicationCount, unansweredCount } }) {
  const label = formatCount(applicationCount, "application");
  if (unansweredCount === 0) return <IconLabel icon={Users} label={label} />;
  return (
    <IconLabel
      icon={Users}
      label={`${label}, ${unansweredCount} to answer`}
      variant="captionStrong"
      color={tones.warning.text}
    />
  );
}

function SlotOutcome({ slot }) {
  const nowMs = useCurrentTime();
  const { state, bookedBandName } = slot;
  if (state === "open" || state === "negotiating") {
    return <IconLabel icon={Hourglass} label={describeDeadline(slot, nowMs)} />;
  }
  if (state === "filled") {
    return (
      <IconLabel
        icon={Guitar}
        label={bookedBandName}
        variant="captionStrong"
        color={colors.primary}
      />
    );
  }
  return bookedBandName && <IconLabel icon={Guitar} label="Booking cancelled" />;
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "flex-start", padding: 12 },
  details: { flex: 1, gap: 3 },
  title: { justifyContent: "space-between" },
  facts: { rowGap: 3, columnGap: 10 },
});
