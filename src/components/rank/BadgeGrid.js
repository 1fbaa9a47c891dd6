import { StyleSheet, View } from "react-native";
import useScreenSize from "../../hooks/useScreenSize";
import { showToast } from "../../stores/toastStore";
import { formatInstant } from "../../utils/dateFormats";
import { formatCount } from "../../utils/numberFormats";
import Card from "../ui/Card";
import Text from "../ui/Text";
import BadgeEmblem from "./BadgeEmblem";

const METRIC_NOUNS = { gigs: "gig", styles: "style" };

/** @param {{badges: import("../../lib/apiTypes").BadgeProgress[]}} props */
export default function BadgeGrid({ badges }) {
  return (
    <View style={styles.grid}>
      {badges.map((badge) => (
        <BadgeTile key={badge.id} badge={badge} />
      ))}
    </View>
  );
}

function BadgeTile({ badge }) {
  const { isNarrow } = useScreenSize();
  const isLocked = badge.awardedAt === null;
  const detail = isLocked
    ? `${badge.currentCount} of ${formatCount(badge.requiredCount, METRIC_NOUNS[badge.metric])}`
    : formatInstant(badge.awardedAt, "monthDay");
  return (
    <Card
      aria-label={`${badge.name}, ${isLocked ? "locked" : "earned"}, ${detail}`}
      style={[styles.tile, !isNarrow && styles.horizontalTile]}
      onPress={() => showToast(`${badge.rule}.`, { tone: isLocked ? "info" : "success" })}
    >
      <BadgeEmblem badgeId={badge.id} isLocked={isLocked} />
      <View style={styles.lines}>
        <Text variant="label">{badge.name}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: "45%",
    alignItems: "flex-start",
    gap: 8,
    padding: 12,
    paddingRight: 4,
  },
  horizontalTile: { flexDirection: "row", alignItems: "center" },
  lines: { flexShrink: 1 },
});
