import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import ProfileArtwork from "../artwork/ProfileArtwork";
import TrackRow from "../player/TrackRow";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** Returns the screen that shows the content or its profile, or null if there is none any more. */
function getContentRoute({ targetType, targetId, appliedActions, band, venue }) {
  if (targetType === "gig" && !appliedActions.includes("take_down")) {
    return { name: "GigDetail", params: { gigId: targetId } };
  }
  if (band?.isHidden) return null;
  if (band) return { name: "BandProfile", params: { bandId: band.id } };
  return venue && { name: "VenueProfile", params: { venueId: venue.id } };
}

/** The text as it was reported, with the current photo or audio. */
export default function ReportedContent({ report }) {
  const navigation = useNavigation();
  const { targetType, contentTitle, contentText, band, venue, track } = report;
  const profile = band ?? venue;
  const route = getContentRoute(report);

  if (track) {
    return (
      <View style={styles.panel}>
        <TrackRow track={track} band={band} subtitle={contentText} />
      </View>
    );
  }
  return (
    <View style={styles.panel}>
      <Touchable
        disabled={!route}
        style={styles.link}
        onPress={() => navigation.navigate(route.name, route.params)}
      >
        {profile && <ProfileArtwork profile={profile} size={48} />}
        <View style={styles.titles}>
          <Text variant="overline">{targetType === "message" ? "Message from" : targetType}</Text>
          <Text variant="label">{contentTitle}</Text>
        </View>
        {route && <ChevronRight size={18} color={colors.textMuted} />}
      </Touchable>
      {contentText !== "" && (
        <Text selectable color={colors.textStrong}>
          {contentText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 8,
    padding: 12,
    borderRadius: radii.nested,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  link: { flexDirection: "row", alignItems: "center", gap: 12 },
  titles: { flex: 1 },
});
