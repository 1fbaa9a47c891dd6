import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import { useFollowedBandsQuery } from "../../hooks/useFollows";
import { calculateRankPercent, describeNextRank } from "../../utils/rankProgress";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import RankBackdrop from "./RankBackdrop";

function getInitials(displayName) {
  const initials = displayName.split(" ").map((word) => Array.from(word)[0]);
  return initials.slice(0, 2).join("").toUpperCase();
}

/** @param {{displayName: string, progress: import("../../lib/apiTypes").ProgressResponse}} props */
export default function RankCard({ displayName, progress }) {
  const navigation = useNavigation();
  const followedBandCount = useFollowedBandsQuery().data?.totalCount;
  const { rank, rankPoints, checkInCount } = progress;
  const percent = calculateRankPercent(rank, rankPoints);

  return (
    <View style={styles.card}>
      <RankBackdrop />
      <Row gap={14}>
        <View aria-hidden style={styles.avatar}>
          <Text variant="heading" color={colors.primary} maxFontSizeMultiplier={1.15}>
            {getInitials(displayName)}
          </Text>
        </View>
        <View style={styles.flexible}>
          <Text variant="heading" color={colors.textInverse} numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="overline" color={colors.tint}>
            {rank.name}
          </Text>
        </View>
      </Row>
      <Row wraps gap={4}>
        <Figure label="Points" value={rankPoints} />
        <Figure
          label="Check-ins"
          value={checkInCount}
          onPress={() => navigation.navigate("CheckInHistory")}
        />
        <Figure
          label="Following"
          value={followedBandCount ?? "–"}
          onPress={() => navigation.navigate("FollowedBands")}
        />
      </Row>
      <View style={styles.progress}>
        <View
          accessible
          role="progressbar"
          aria-label="Progress to the next rank"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
        <Text variant="caption" color={colors.textInverse}>
          {describeNextRank(rank)}
        </Text>
      </View>
    </View>
  );
}

function Figure({ label, value, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container accessible aria-label={`${label}: ${value}`} style={styles.figure} {...props}>
      <Text variant="title" color={colors.textInverse}>
        {value}
      </Text>
      <Text variant="overline" color={colors.tint} style={styles.figureLabel}>
        {label}
      </Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden", gap: 16, padding: 20, borderRadius: radii.card },
  avatar: {
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  flexible: { flex: 1, gap: 2 },
  figure: { flexGrow: 1, minWidth: "25%" },
  figureLabel: { letterSpacing: 0.5 },
  progress: { gap: 8 },
  track: { overflow: "hidden", borderRadius: radii.pill, backgroundColor: colors.backdrop },
  fill: { height: 8, borderRadius: radii.pill, backgroundColor: colors.mint },
});
