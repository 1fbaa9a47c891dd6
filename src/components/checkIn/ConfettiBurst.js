import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { MUSIC_STYLES } from "../../constants/musicStyles";
import { createSeededRandom } from "../../utils/seededRandom";

const PIECE_COUNT = 28;
const BURST_TIMING = { duration: 900, easing: Easing.out(Easing.exp) };

const getRandomNumber = createSeededRandom("confetti");
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => {
  const angle = (index / PIECE_COUNT) * 2 * Math.PI;
  const spread = getRandomNumber(0.72, 1.1);
  return {
    x: Math.cos(angle) * spread * 150,
    y: Math.sin(angle) * spread * 66,
    degrees: getRandomNumber(-360, 360),
    color: MUSIC_STYLES[index % MUSIC_STYLES.length].palette.highlight,
  };
});

/** Scatters confetti from the centre of its parent. */
export default function ConfettiBurst() {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, BURST_TIMING)), [progress]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.burst]}>
      {PIECES.map((piece, index) => (
        <ConfettiPiece key={index} {...piece} progress={progress} />
      ))}
    </View>
  );
}

function ConfettiPiece({ x, y, degrees, color, progress }) {
  const motionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${degrees * progress.get()}deg` },
    ],
  }));
  return <Animated.View style={[styles.piece, { backgroundColor: color }, motionStyle]} />;
}

const styles = StyleSheet.create({
  burst: { alignItems: "center", justifyContent: "center" },
  piece: { position: "absolute", width: 6, height: 12, borderRadius: 2 },
});
