import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { colors, sizes } from "../../constants/theme";
import { formatDistance } from "../../utils/numberFormats";
import { formatVenueAddress } from "../../utils/venueFormats";
import ProfileArtwork from "../artwork/ProfileArtwork";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import VenueName from "./VenueName";

/** A venue's picture, name and address. A search result also shows its distance. */
export default function VenueRow({ venue, artworkSize = 52, onPress }) {
  const distance = Number.isFinite(venue.distanceKm) && formatDistance(venue.distanceKm);
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <ProfileArtwork profile={venue} size={artworkSize} />
      <View style={styles.lines}>
        <VenueName name={venue.name} isVerified={venue.verified} numberOfLines={4} />
        <Text variant="caption">
          {[formatVenueAddress(venue), distance].filter(Boolean).join(" · ")}
        </Text>
      </View>
      <ChevronRight size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: 12 },
  lines: { flex: 1, gap: 2 },
});
