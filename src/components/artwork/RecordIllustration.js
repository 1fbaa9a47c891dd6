import { StyleSheet } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { colors, shadows, stylePalettes } from "../../constants/theme";
import Row from "../ui/Row";
import Artwork from "./Artwork";

const GROOVE_RADII = [26, 32, 38, 44];
const CENTER = { cx: 50, cy: 50 };

export default function RecordIllustration() {
  return (
    <Row style={styles.illustration}>
      <Artwork seed="single" styleId="indie" size={156} style={styles.sleeve} />
      <Svg width={144} height={144} viewBox="0 0 100 100">
        <Circle {...CENTER} r={50} fill={colors.textStrong} />
        {GROOVE_RADII.map((radius) => (
          <Circle
            key={radius}
            {...CENTER}
            r={radius}
            fill="none"
            stroke={colors.textBody}
            strokeWidth={0.6}
          />
        ))}
        <Circle {...CENTER} r={18} fill={stylePalettes.indie.highlight} />
        <Circle {...CENTER} r={2.5} fill={colors.textStrong} />
      </Svg>
    </Row>
  );
}

const styles = StyleSheet.create({
  illustration: { transform: [{ rotate: "-4deg" }] },
  sleeve: { zIndex: 1, marginRight: -72, boxShadow: shadows.floating },
});
