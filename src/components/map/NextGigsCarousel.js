import { memo } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { shadows, sizes } from "../../constants/theme";
import GigRow from "../gig/GigRow";
import StyleTag from "../ui/StyleTag";

const MAX_GIG_COUNT = 8;
const CARD_WIDTH = 312;
const CARD_GAP = 8;
// A scroll view clips its content, so it extends by this much around the cards' shadows.
const SHADOW_MARGIN = 12;

/** The earliest of the map's gigs, as cards that scroll sideways. */
export default memo(function NextGigsCarousel({ gigs }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={CARD_WIDTH + CARD_GAP}
      decelerationRate="fast"
      style={styles.scroller}
      contentContainerStyle={styles.cards}
    >
      {gigs.slice(0, MAX_GIG_COUNT).map((gig) => (
        <GigRow
          key={gig.id}
          gig={gig}
          trailing={<StyleTag styleId={gig.style} />}
          style={styles.card}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -sizes.gutter, marginVertical: -SHADOW_MARGIN },
  cards: { gap: CARD_GAP, paddingHorizontal: sizes.gutter, paddingVertical: SHADOW_MARGIN },
  card: { width: CARD_WIDTH, borderWidth: 0, boxShadow: shadows.raised },
});
