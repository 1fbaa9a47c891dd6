import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import useScreenSize from "../../hooks/useScreenSize";
import DateTile from "../ui/DateTile";
import Row from "../ui/Row";
import Text from "../ui/Text";
import VenueName from "../venue/VenueName";

/** The top of an offer or application card: the date, venue and fee, above `children`. */
export default function VenueDateHeading({ venue, startsAtLocal, feeLabel, isMuted, children }) {
  const { isNarrow } = useScreenSize();
  return (
    <Row gap={12} style={styles.heading}>
      <DateTile localDateTime={startsAtLocal} />
      <View style={styles.details}>
        <Row wraps style={styles.title}>
          <VenueName
            name={venue.name}
            isVerified={venue.verified && !isNarrow}
            numberOfLines={2}
            style={styles.name}
          />
          <Text variant="heading" color={isMuted ? colors.textMuted : colors.primary}>
            {feeLabel}
          </Text>
        </Row>
        <View style={styles.facts}>{children}</View>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "flex-start" },
  details: { flex: 1, gap: 2 },
  title: { alignItems: "flex-start" },
  name: { flexGrow: 1, flexBasis: 124, marginTop: 2 },
  facts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", rowGap: 4, columnGap: 10 },
});
