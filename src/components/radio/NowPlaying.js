import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, shadows, sizes } from "../../constants/theme";
import { isRadioTrack } from "../../services/playback";
import Artwork from "../artwork/Artwork";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import NextGigCard from "./NextGigCard";
import RadioControls from "./RadioControls";
import SeekBar from "./SeekBar";

/** The artwork takes the height that the controls leave. */
export default function NowPlaying({ track }) {
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.artworkFrame}>
        <Artwork
          seed={track.bandId}
          styleId={track.style}
          photoUrl={track.bandPhotoUrl}
          style={[StyleSheet.absoluteFill, styles.artwork]}
        />
      </View>
      <Text role="heading" variant="title" numberOfLines={2}>
        {track.title}
      </Text>
      <Touchable
        role="link"
        aria-label={track.bandName}
        style={styles.bandLink}
        onPress={() => navigation.navigate("BandProfile", { bandId: track.bandId })}
      >
        <Text variant="subheading" color={colors.primary} numberOfLines={1} style={styles.bandName}>
          {track.bandName}
        </Text>
        <ChevronRight size={16} color={colors.primary} style={styles.chevron} />
      </Touchable>
      <SeekBar key={track.id} track={track} />
      <RadioControls track={track} />
      {isRadioTrack(track) && <NextGigCard gig={track.nextGig} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: 24, paddingTop: 4, paddingBottom: 28 },
  artworkFrame: {
    flexGrow: 1,
    minHeight: 96,
    marginBottom: 16,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  artwork: { borderRadius: radii.card },
  bandLink: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    marginVertical: -8,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: 2,
  },
  bandName: { flexShrink: 1 },
  chevron: { flexShrink: 0 },
});
