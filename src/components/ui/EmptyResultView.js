import { StyleSheet, View } from "react-native";
import { Circle, Path, Rect, Svg } from "react-native-svg";
import { colors, mutedPalette, radii, shadows, stylePalettes } from "../../constants/theme";
import useScreenSize from "../../hooks/useScreenSize";
import Button from "./Button";
import IconSquare from "./IconSquare";
import Text from "./Text";

const BRAND_PALETTE = {
  base: colors.accent,
  deep: colors.primaryDark,
  highlight: stylePalettes.jazz.highlight,
};

/**
 * An empty, error or signed-out state: a picture, a title, a sentence and an action.
 * The picture is a small poster with `icon`, or else the larger `illustration`.
 * `isCompact`, for a view below other content, omits the picture on a short screen.
 */
export default function EmptyResultView({
  icon,
  illustration,
  title,
  message,
  action,
  isError = false,
  isCompact = false,
}) {
  const { isShort } = useScreenSize();
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      {!(isCompact && isShort) && (
        <View aria-hidden style={illustration && isShort ? styles.reducedPicture : styles.picture}>
          {illustration ?? <IconPoster icon={icon} isError={isError} isSmall={isShort} />}
        </View>
      )}
      <Text
        role="heading"
        variant={illustration && !isShort ? "title" : "heading"}
        style={styles.text}
      >
        {title}
      </Text>
      <Text style={[styles.text, styles.message]}>{message}</Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

function IconPoster({ icon, isError, isSmall }) {
  const { base, deep, highlight } = isError ? mutedPalette : BRAND_PALETTE;
  const posterSize = isSmall ? 72 : 112;
  return (
    <>
      <View style={styles.poster}>
        <Svg width={posterSize} height={posterSize} viewBox="0 0 100 100">
          <Rect width={100} height={100} fill={deep} />
          <Circle cx={42} cy={42} r={44} fill={base} opacity={0.25} />
          <Circle cx={42} cy={42} r={32} fill={base} opacity={0.35} />
          <Circle cx={42} cy={42} r={20} fill={highlight} />
          <Path d="M0 62 Q25 46 50 60 T100 58 V100 H0 Z" fill={base} />
          <Path d="M0 80 Q25 64 50 78 T100 76 V100 H0 Z" fill={deep} opacity={0.55} />
        </Svg>
      </View>
      <IconSquare
        icon={icon}
        tone={isError ? "danger" : "success"}
        size={isSmall ? 40 : 52}
        isRound
        style={styles.icon}
      />
    </>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, padding: 24 },
  shortContainer: { paddingVertical: 16 },
  picture: { marginBottom: 24 },
  // A transform leaves the layout size unchanged, so the margins take up the difference.
  reducedPicture: { marginTop: -32, marginBottom: -20, transform: [{ scale: 0.6 }] },
  poster: { overflow: "hidden", borderRadius: radii.card, transform: [{ rotate: "-5deg" }] },
  icon: {
    position: "absolute",
    right: -18,
    bottom: -10,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  text: { maxWidth: 340, textAlign: "center" },
  message: { maxWidth: 268 },
  action: { marginTop: 12, paddingHorizontal: 28 },
});
