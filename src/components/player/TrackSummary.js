import { StyleSheet, View } from "react-native";
import Artwork from "../artwork/Artwork";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** A track's artwork, title and one line of detail. It fills the width of its row. */
export default function TrackSummary({ track, subtitle, artworkSize = 52, hasArtwork = true }) {
  return (
    <Row gap={12} style={styles.fill}>
      {hasArtwork && (
        <Artwork
          seed={track.bandId}
          styleId={track.style}
          photoUrl={track.bandPhotoUrl}
          size={artworkSize}
        />
      )}
      <View style={styles.fill}>
        <Text variant="label" numberOfLines={1}>
          {track.title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
