import { StyleSheet, View } from "react-native";
import Row from "../ui/Row";
import BadgeEmblem from "./BadgeEmblem";

const EMBLEM_HEIGHT = 88;

export default function BadgeIllustration() {
  return (
    <View>
      <Row gap={6} style={styles.upperRow}>
        <BadgeEmblem badgeId="first_gig" height={EMBLEM_HEIGHT} />
        <BadgeEmblem badgeId="high_five" height={EMBLEM_HEIGHT} />
      </Row>
      <Row gap={6} style={styles.lowerRow}>
        <BadgeEmblem badgeId="explorer" height={EMBLEM_HEIGHT} />
        <BadgeEmblem badgeId="front_row" height={EMBLEM_HEIGHT} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  upperRow: { marginBottom: -17 },
  lowerRow: { marginLeft: 42 },
});
