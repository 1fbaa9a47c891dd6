import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, mutedPalette, radii, sizes, stylePalettes } from "../../constants/theme";
import { useHeroTitleOffset } from "../../hooks/useHeroScroll";
import Text from "../ui/Text";
import Artwork from "./Artwork";
import ArtworkScrim from "./ArtworkScrim";

const STATUS_BAR_SCRIM = [`${colors.textStrong}B3`, `${colors.textStrong}00`];

function getTitleVariant({ length }) {
  if (length <= 28) return "display";
  return length <= 56 ? "title" : "heading";
}

/**
 * The poster at the top of a gig, band or venue. It extends over the padding of a ScreenScrollView
 * or a PagedList header, so it must be the first child. HeroScreen holds the buttons above it.
 */
export default function ArtworkHero({ seed, styleId, photoUrl, isMuted, overline, title }) {
  const insets = useSafeAreaInsets();
  const palette = isMuted ? { ...mutedPalette, deep: colors.textStrong } : stylePalettes[styleId];
  const textTop = insets.top + useHeroTitleOffset();
  return (
    <View style={[styles.hero, { paddingTop: textTop }]}>
      <Artwork
        seed={seed}
        styleId={styleId}
        photoUrl={photoUrl}
        isMuted={isMuted}
        style={StyleSheet.absoluteFill}
      />
      <ArtworkScrim posterColor={palette.deep} textTop={textTop} isOverPhoto={Boolean(photoUrl)} />
      <LinearGradient
        colors={STATUS_BAR_SCRIM}
        style={[styles.statusBarScrim, { height: insets.top + 32 }]}
      />
      <View style={styles.titles}>
        <Text variant="overline" color={photoUrl ? colors.textInverse : palette.highlight}>
          {overline}
        </Text>
        <Text role="heading" variant={getTitleVariant(title)} color={colors.textInverse}>
          {title}
        </Text>
      </View>
      <View style={styles.pageEdge} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginTop: -sizes.gutter, marginHorizontal: -sizes.gutter, marginBottom: -20 },
  statusBarScrim: { position: "absolute", top: 0, left: 0, right: 0 },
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
