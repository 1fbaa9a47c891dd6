import { StyleSheet, View } from "react-native";
import { colors, sizes } from "../../constants/theme";
import { selectProfile } from "../../stores/activeProfileStore";
import Segments from "../ui/Segments";

const COMMON_OPTIONS = [
  { value: "agreements", label: "Agreements" },
  { value: "gigs", label: "Gigs" },
];

/** `leadingOptions` are the segments that only a band, or only a venue, has. */
export default function BookingSegments({ profileId, segment, leadingOptions }) {
  return (
    <View style={styles.bar}>
      <Segments
        options={[...leadingOptions, ...COMMON_OPTIONS]}
        value={segment}
        onChange={(value) => selectProfile(profileId, value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Covers the header's bottom border, so that the two read as one surface.
  bar: {
    zIndex: 2,
    marginTop: -1,
    paddingBottom: 12,
    paddingHorizontal: sizes.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
});
