import { Image } from "expo-image";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Rect, Svg } from "react-native-svg";
import { colors, mutedPalette, radii, stylePalettes } from "../../constants/theme";
import { resolveApiUrl } from "../../lib/apiClient";
import { createSeededRandom } from "../../utils/seededRandom";
import { POSTER_MOTIFS } from "./posterMotifs";

/**
 * A photo over a generated poster, which shows when there is no photo or it has not loaded.
 * `seed`, the band or venue id, selects the motif and its geometry. Pass `size` for a rounded
 * square, or size it with `style`.
 */
export default memo(function Artwork({ seed, styleId, photoUrl, size, isMuted = false, style }) {
  const palette = isMuted ? mutedPalette : stylePalettes[styleId];
  const getRandomNumber = createSeededRandom(seed);
  const drawMotif = POSTER_MOTIFS[Math.floor(getRandomNumber(0, POSTER_MOTIFS.length))];
  const square = size && {
    width: size,
    height: size,
    borderRadius: size > 56 ? radii.nested : radii.icon,
  };

  return (
    <View aria-hidden style={[styles.frame, square, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        <Rect width={100} height={100} fill={palette.deep} />
        {drawMotif(palette, getRandomNumber)}
      </Svg>
      {Boolean(photoUrl) && !isMuted && (
        <>
          <Image
            source={{ uri: resolveApiUrl(photoUrl) }}
            recyclingKey={photoUrl}
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
          <View style={[StyleSheet.absoluteFill, styles.photoShade]} />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  // Separates a white photo from a white card.
  photoShade: { backgroundColor: colors.textStrong, opacity: 0.06 },
});
