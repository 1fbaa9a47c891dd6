import { useNavigation } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { colors, sizes, stylePalettes } from "../../constants/theme";
import { isRadioTrack, stopPlayback } from "../../services/playback";
import { usePlayerStore, usePositionSec } from "../../stores/playerStore";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Touchable from "../ui/Touchable";
import PlayButton from "./PlayButton";
import TrackSummary from "./TrackSummary";

/** Shows the loaded track above the tab bar. */
export default function CompactPlayerBar() {
  const navigation = useNavigation();
  const track = usePlayerStore((state) => (state.status === "idle" ? null : state.currentTrack));
  if (!track) return null;

  function openTrackSource() {
    if (isRadioTrack(track)) navigation.navigate("Tabs", { screen: "Radio" });
    else navigation.navigate("BandProfile", { bandId: track.bandId });
  }

  return (
    <View style={styles.bar}>
      <ProgressLine track={track} />
      <Row gap={4} style={styles.content}>
        <Touchable
          aria-label={`Now playing: ${track.title} by ${track.bandName}`}
          style={styles.summary}
          onPress={openTrackSource}
        >
          <TrackSummary track={track} subtitle={track.bandName} artworkSize={sizes.touchTarget} />
        </Touchable>
        <PlayButton track={track} />
        <IconButton
          icon={X}
          label="Stop playing"
          variant="plain"
          color={colors.textMuted}
          onPress={stopPlayback}
        />
      </Row>
    </View>
  );
}

function ProgressLine({ track }) {
  const progress = Math.min(1, usePositionSec() / Math.max(1, track.durationSec));
  const fill = { width: `${progress * 100}%`, backgroundColor: stylePalettes[track.style].base };
  return (
    <View style={styles.line}>
      <View style={[styles.line, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card },
  line: { height: 2, backgroundColor: colors.border },
  // The bottom padding clears the curve of the tab bar.
  content: { paddingTop: 8, paddingBottom: 16, paddingLeft: sizes.gutter, paddingRight: 4 },
  summary: { flex: 1, flexDirection: "row" },
});
