import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, shadows, sizes } from "../../constants/theme";
import useScreenSize from "../../hooks/useScreenSize";
import { isRadioTrack } from "../../services/playback";
import Artwork from "../artwork/Artwork";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import NextGigCard from "./NextGigCard";
import RadioControls from "./RadioControls";
import SeekBar from "./SeekBar";

/** The artwork takes the height that the controls leave. On a short screen it is beside the title. */
export default function NowPlaying({ track }) {
  const navigation = useNavigation();
  const { isShort } = useScreenSize();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={isShort ? styles.shortSummary : styles.summary}>
        <View style={[styles.artworkFrame, isShort ? styles.smallFrame : styles.largeFrame]}>
          <Artwork
            seed={track.bandId}
            styleId={track.style}
            photoUrl={track.bandPhotoUrl}
            style={[StyleSheet.absoluteFill, styles.artwork]}
          />
        </View>
        <View style={styles.titles}>
          <Text role="heading" variant={isShort ? "heading" : "title"} numberOfLines={2}>
            {track.title}
          </Text>
          <Touchable
            role="link"
            aria-label={track.bandName}
            style={styles.bandLink}
            onPress={() => navigation.navigate("BandProfile", { bandId: track.bandId })}
          >
            <Text
              variant="subheading"
              color={colors.primary}
              numberOfLines={isShort ? 2 : 1}
              style={styles.bandName}
            >
              {track.bandName}
            </Text>
            <ChevronRight size={16} color={colors.primary} style={styles.chevron} />
          </Touchable>
        </View>
      </View>
      <SeekBar key={track.id} track={track} />
      <RadioControls track={track} />
      {isRadioTrack(track) && <NextGigCard gig={track.nextGig} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: 24, paddingTop: 4, paddingBottom: 28 },
  summary: { flexGrow: 1, gap: 16 },
  shortSummary: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: 16 },
  titles: { flexShrink: 1 },
  artworkFrame: { borderRadius: radii.card, boxShadow: shadows.floating },
  largeFrame: { flexGrow: 1, minHeight: 96 },
  smallFrame: { width: 108, height: 108 },
  artwork: { borderRadius: radii.card },
  bandLink: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    marginVertical: -8,
    paddingVertical: 10,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: 2,
  },
  bandName: { flexShrink: 1 },
  chevron: { flexShrink: 0 },
});
