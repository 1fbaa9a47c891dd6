import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radii, sizes } from "../../constants/theme";
import { toggleTrack } from "../../services/playback";
import { useTrackStatus } from "../../stores/playerStore";
import Touchable from "../ui/Touchable";

export default function PlayButton({ track, size = sizes.touchTarget }) {
  const status = useTrackStatus(track.id);
  const isActive = status === "playing" || status === "loading";
  const Icon = isActive ? Pause : Play;
  return (
    <Touchable
      aria-label={`${isActive ? "Pause" : "Play"} ${track.title}`}
      style={[styles.button, { width: size, height: size }]}
      onPress={() => toggleTrack(track)}
    >
      {status === "loading" ? (
        <ActivityIndicator color={colors.textInverse} />
      ) : (
        <Icon size={Math.round(size * 0.38)} color={colors.textInverse} fill={colors.textInverse} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.textStrong,
  },
});
