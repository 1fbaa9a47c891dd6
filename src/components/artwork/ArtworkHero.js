import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, mutedPalette, radii, sizes, stylePalettes } from "../../constants/theme";
import Text from "../ui/Text";
import Artwork from "./Artwork";
import ArtworkScrim from "./ArtworkScrim";

const MAX_DISPLAY_TITLE_LENGTH = 28;

/**
 * The poster at the top of a gig, band or venue. It extends over the padding of a ScreenScrollView
 * or a PagedList header, so it must be the first child. HeroScreen holds the buttons above it.
 */
export default function ArtworkHero({ seed, styleId, photoUrl, isMuted, overline, title }) {
  const insets = useSafeAreaInsets();
  const palette = isMuted ? { ...mutedPalette, deep: colors.textStrong } : stylePalettes[styleId];
  const textTop = insets.top + 176;
  return (
    <View style={[styles.hero, { paddingTop: textTop }]}>
      <Artwork
        seed={seed}
        styleId={styleId}
        photoUrl={photoUrl}
        isMuted={isMuted}
        style={StyleSheet.absoluteFill}
      />
      <ArtworkScrim color={palette.deep} textTop={textTop} isOverPhoto={Boolean(photoUrl)} />
      <View style={styles.titles}>
        <Text variant="overline" color={palette.highlight}>
          {overline}
        </Text>
        <Text
          role="heading"
          variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? "title" : "display"}
          color={colors.textInverse}
        >
          {title}
        </Text>
      </View>
      <View style={styles.pageEdge} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginTop: -sizes.gutter, marginHorizontal: -sizes.gutter, marginBottom: -20 },
  titles: { gap: 4, paddingHorizontal: 20, paddingBottom: 24 },
  pageEdge: {
    height: radii.card,
    // Covers the seam that fractional heights leave below the artwork.
    marginBottom: -1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.page,
  },
});
