import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { colors, stylePalettes } from "../../constants/theme";
import Text from "../ui/Text";

export const CLUSTER_SIZE = { width: 44, height: 44 };
const CENTER = { cx: CLUSTER_SIZE.width / 2, cy: CLUSTER_SIZE.height / 2 };
const RING_RADIUS = 15.5;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const MAX_DISPLAYED_COUNT = 999;

function buildArcs({ gigs, styleShares }) {
  let end = 0;
  return styleShares.map(({ styleId, gigCount }) => {
    const length = (gigCount / gigs.length) * RING_LENGTH;
    end += length;
    return { color: stylePalettes[styleId].base, start: end - length, length };
  });
}

/** The number of gigs in a cluster, inside a ring that is divided by style. */
export default memo(function ClusterRing({ pin }) {
  const gigCount = pin.gigs.length;
  return (
    <View collapsable={false} style={styles.frame}>
      <Svg {...CLUSTER_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CENTER} r={21} fill={colors.textStrong} opacity={0.1} />
        <Circle {...CENTER} r={19.5} fill={colors.card} />
        {buildArcs(pin).map(({ color, start, length }) => (
          <Circle
            key={color}
            {...CENTER}
            r={RING_RADIUS}
            fill="none"
            stroke={color}
            strokeWidth={4}
            strokeDasharray={[length, RING_LENGTH]}
            strokeDashoffset={-start}
          />
        ))}
      </Svg>
      <Text variant="figure" allowFontScaling={false} style={styles.count}>
        {gigCount > MAX_DISPLAYED_COUNT ? "1k+" : gigCount}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { ...CLUSTER_SIZE, alignItems: "center", justifyContent: "center" },
  count: { fontSize: 12 },
});
