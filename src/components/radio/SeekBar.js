import Slider from "@react-native-community/slider";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, sizes } from "../../constants/theme";
import { seekTo } from "../../services/playback";
import { usePositionSec, useTrackStatus } from "../../stores/playerStore";
import { formatTrackTime } from "../../utils/numberFormats";
import Row from "../ui/Row";
import Text from "../ui/Text";

export default function SeekBar({ track }) {
  const playbackSec = usePositionSec();
  const status = useTrackStatus(track.id);
  const [draggedSec, setDraggedSec] = useState(null);
  const positionSec = Math.min(draggedSec ?? playbackSec, track.durationSec);
  const position = formatTrackTime(positionSec);
  const duration = formatTrackTime(track.durationSec);

  // A screen reader changes the value without a drag.
  const changeValue = draggedSec === null ? seekTo : setDraggedSec;

  function finishDrag(valueSec) {
    seekTo(valueSec);
    setDraggedSec(null);
  }

  return (
    <View>
      <Slider
        accessibilityLabel="Playback position"
        accessibilityValue={{ text: `${position} of ${duration}` }}
        tapToSeek
        disabled={status === "idle"}
        value={positionSec}
        maximumValue={Math.max(1, track.durationSec)}
        minimumTrackTintColor={colors.textStrong}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.textStrong}
        thumbSize={14}
        style={styles.slider}
        onSlidingStart={setDraggedSec}
        onValueChange={changeValue}
        onSlidingComplete={finishDrag}
      />
      <Row style={styles.times}>
        <Text testID="playback-position" variant="caption" style={styles.time}>
          {position}
        </Text>
        <Text variant="caption" style={styles.time}>
          {duration}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
  times: { justifyContent: "space-between", marginTop: -12, pointerEvents: "none" },
  time: { fontVariant: ["tabular-nums"] },
});
