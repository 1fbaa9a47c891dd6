import Award from "lucide-react-native/icons/award";
import Compass from "lucide-react-native/icons/compass";
import Crown from "lucide-react-native/icons/crown";
import Flame from "lucide-react-native/icons/flame";
import TicketCheck from "lucide-react-native/icons/ticket-check";
import { useId } from "react";
import { StyleSheet, View } from "react-native";
import { Defs, LinearGradient, Polygon, Stop, Svg } from "react-native-svg";
import { colors, stylePalettes } from "../../constants/theme";

const EMERALD_PALETTE = { highlight: colors.mint, base: colors.primary };
const LOCKED_PALETTE = { highlight: colors.border, base: colors.border };

const EMBLEMS = {
  first_gig: { icon: TicketCheck, palette: EMERALD_PALETTE },
  high_five: { icon: Flame, palette: stylePalettes["hip-hop"] },
  explorer: { icon: Compass, palette: stylePalettes.blues },
  front_row: { icon: Crown, palette: stylePalettes.electronic },
};
// For a badge that the server added after this version of the app was released.
const DEFAULT_EMBLEM = { icon: Award, palette: EMERALD_PALETTE };

export default function BadgeEmblem({ badgeId, height = 52, isLocked = false }) {
  const gradientId = useId();
  const { icon: Icon, palette } = EMBLEMS[badgeId] ?? DEFAULT_EMBLEM;
  const { highlight, base } = isLocked ? LOCKED_PALETTE : palette;
  return (
    <View aria-hidden>
      <Svg width={(height * 46) / 52} height={height} viewBox="0 0 46 52">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={-0.3} x2={0} y2={0.75}>
            <Stop offset={0} stopColor={highlight} />
            <Stop offset={1} stopColor={base} />
          </LinearGradient>
        </Defs>
        <Polygon points="23,0 46,13 46,39 23,52 0,39 0,13" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon
          size={Math.round(height * 0.42)}
          color={isLocked ? colors.textMuted : colors.textInverse}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: "center", justifyContent: "center" },
});
