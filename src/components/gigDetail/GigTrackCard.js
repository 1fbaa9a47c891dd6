import { StyleSheet } from "react-native";
import { useBandProfileQuery } from "../../hooks/useBands";
import TrackRow from "../player/TrackRow";
import Card from "../ui/Card";

/** One of the band's tracks, in the gig's style if there is one. It is absent without a track. */
export default function GigTrackCard({ gig, isOver }) {
  const { data: band } = useBandProfileQuery(gig.bandId);
  const track = band?.tracks.find(({ style }) => style === gig.style) ?? band?.tracks[0];
  if (!track) return null;
  return (
    <Card style={styles.card}>
      <TrackRow track={track} band={band} subtitle={isOver ? "Hear the band" : "Hear them first"} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12 },
});
