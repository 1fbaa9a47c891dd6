import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { StyleSheet } from "react-native";
import { playUpcomingTrack } from "../../services/playback";
import { usePlayerStore } from "../../stores/playerStore";
import { formatTrackTime } from "../../utils/numberFormats";
import TrackSummary from "../player/TrackSummary";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

export default function RadioQueueSheet({ onChooseStyles, onClose }) {
  const upcomingTracks = usePlayerStore((state) => state.upcomingTracks);

  function playTrack(index) {
    playUpcomingTrack(index);
    onClose();
  }

  return (
    <Sheet title="Up next" subtitle="From your styles, check-ins and nearby gigs" onClose={onClose}>
      {onChooseStyles && (
        <Button
          label="Choose your styles"
          icon={SlidersHorizontal}
          variant="secondary"
          onPress={onChooseStyles}
        />
      )}
      {upcomingTracks.map((track, index) => (
        <Touchable
          key={track.id}
          aria-label={`Play ${track.title} by ${track.bandName}`}
          style={styles.row}
          onPress={() => playTrack(index)}
        >
          <TrackSummary track={track} subtitle={track.bandName} />
          <Text variant="caption">{formatTrackTime(track.durationSec)}</Text>
        </Touchable>
      ))}
      {upcomingTracks.length === 0 && <Text>We’ll pick more tracks when this one ends.</Text>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
});
