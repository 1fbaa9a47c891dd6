import Trophy from "lucide-react-native/icons/trophy";
import { useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { colors, radii, sizes } from "../../constants/theme";
import { playAwardHaptic, playSuccessHaptic } from "../../services/haptics";
import { formatCount } from "../../utils/numberFormats";
import { describeNextRank } from "../../utils/rankProgress";
import BadgeEmblem from "../rank/BadgeEmblem";
import RankBackdrop from "../rank/RankBackdrop";
import Button from "../ui/Button";
import IconSquare from "../ui/IconSquare";
import ModalLayer from "../ui/ModalLayer";
import Text from "../ui/Text";
import ConfettiBurst from "./ConfettiBurst";

const AWARD_DELAY_MS = 450;

/** @param {{result: import("../../lib/apiTypes").CheckInResult}} props */
export default function CheckInCelebration({ result, onClose }) {
  const { gig, points, rankPoints, rank, isNewRank, newBadges } = result;
  const hasAward = isNewRank || newBadges.length > 0;

  useEffect(() => {
    playSuccessHaptic();
    if (!hasAward) return;
    const timeoutId = setTimeout(playAwardHaptic, AWARD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [hasAward]);

  return (
    <ModalLayer onClose={onClose} style={styles.layer}>
      <View role="alertdialog" aria-label="You're checked in" style={styles.dialog}>
        <ScrollView bounces={false}>
          <View accessible style={styles.banner}>
            <RankBackdrop />
            <ConfettiBurst />
            <Text variant="display" color={colors.textInverse}>
              +{points}
            </Text>
            <Text variant="overline" color={colors.tint}>
              Points
            </Text>
          </View>
          <View style={styles.content}>
            <View style={styles.titles}>
              <Text role="heading" variant="heading" style={styles.centered}>
                You&apos;re checked in
              </Text>
              <Text numberOfLines={3} style={styles.centered}>
                {gig.bandName} at {gig.placeName}
              </Text>
            </View>
            {newBadges.map((badge) => (
              <AwardRow key={badge.id} overline="New badge" name={badge.name}>
                <BadgeEmblem badgeId={badge.id} />
              </AwardRow>
            ))}
            {isNewRank && (
              <AwardRow overline="New rank" name={rank.name}>
                <IconSquare icon={Trophy} tone="warning" size={46} isRound />
              </AwardRow>
            )}
            <Text variant="caption" style={styles.centered}>
              {formatCount(rankPoints, "point")} · {describeNextRank(rank)}
            </Text>
          </View>
        </ScrollView>
        <Button label="Enjoy the gig" style={styles.button} onPress={onClose} />
      </View>
    </ModalLayer>
  );
}

function AwardRow({ overline, name, children }) {
  return (
    <Animated.View accessible entering={FadeInDown.delay(AWARD_DELAY_MS)} style={styles.award}>
      {children}
      <View style={styles.awardText}>
        <Text variant="overline" color={colors.primary}>
          {overline}
        </Text>
        <Text variant="subheading">{name}</Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: "center", justifyContent: "center", padding: sizes.gutter },
  dialog: {
    overflow: "hidden",
    width: "100%",
    maxWidth: 340,
    maxHeight: "92%",
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  banner: { alignItems: "center", paddingVertical: 44 },
  content: { gap: 12, padding: 20, paddingBottom: 16 },
  titles: { gap: 4 },
  centered: { textAlign: "center" },
  award: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 12,
    borderRadius: radii.nested,
    backgroundColor: colors.page,
  },
  awardText: { flex: 1 },
  button: { marginHorizontal: 20, marginBottom: 20 },
});
