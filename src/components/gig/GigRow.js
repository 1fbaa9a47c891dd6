import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import useCurrentTime from "../../hooks/useCurrentTime";
import useScreenSize from "../../hooks/useScreenSize";
import { formatGigStart } from "../../utils/gigTiming";
import Artwork from "../artwork/Artwork";
import Card from "../ui/Card";
import Row from "../ui/Row";
import StatusPill from "../ui/StatusPill";
import Text from "../ui/Text";

/** A gig's card in a list. `trailing` ends its last line; a cancelled gig shows its state there. */
export default function GigRow({
  gig,
  overline,
  caption = gig.placeName,
  trailing,
  style,
  onPress,
}) {
  const navigation = useNavigation();
  const nowMs = useCurrentTime();
  const { isNarrow } = useScreenSize();
  const isCancelled = gig.state === "cancelled";
  const openDetail = () => navigation.push("GigDetail", { gigId: gig.id });

  return (
    <Card style={[styles.card, style]} onPress={onPress ?? openDetail}>
      <Artwork
        seed={gig.bandId}
        styleId={gig.style}
        photoUrl={gig.bandPhotoUrl}
        size={isNarrow ? 56 : 72}
        isMuted={isCancelled}
      />
      <View style={styles.lines}>
        <Text variant="overline" color={isCancelled ? colors.textMuted : colors.primary}>
          {overline ?? formatGigStart(gig, nowMs)}
        </Text>
        <Text variant="subheading" numberOfLines={2}>
          {gig.bandName}
        </Text>
        <Row wraps gap={4}>
          <Text variant="caption" numberOfLines={1} style={styles.caption}>
            {caption}
          </Text>
          {isCancelled ? <StatusPill label="Cancelled" tone="danger" /> : trailing}
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: 12 },
  lines: { flex: 1, gap: 2 },
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
