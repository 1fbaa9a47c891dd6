import Heart from "lucide-react-native/icons/heart";
import SkipForward from "lucide-react-native/icons/skip-forward";
import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import { useFollow } from "../../hooks/useFollows";
import { skipTrack } from "../../services/playback";
import PlayButton from "../player/PlayButton";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const ICON_SIZE = 26;

export default function RadioControls({ track }) {
  const { isFollowing, toggleFollow } = useFollow(track.bandId);
  const followLabel = isFollowing ? "Following" : "Follow";
  return (
    <Row gap={20} style={styles.controls}>
      <Touchable aria-label={followLabel} style={styles.sideControl} onPress={toggleFollow}>
        <Heart
          size={ICON_SIZE}
          color={isFollowing ? colors.primary : colors.textStrong}
          fill={isFollowing ? colors.primary : "none"}
        />
        <Text variant="caption" color={isFollowing ? colors.primary : undefined}>
          {followLabel}
        </Text>
      </Touchable>
      <PlayButton track={track} size={68} />
      <Touchable aria-label="Skip" style={styles.sideControl} onPress={skipTrack}>
        <SkipForward size={ICON_SIZE} color={colors.textStrong} />
        <Text variant="caption">Skip</Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: "center" },
  sideControl: { minWidth: 76, alignItems: "center", gap: 2, paddingVertical: 4 },
});
