import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { colors, radii, tones } from "../../constants/theme";
import { formatRiderCoverage, formatShortage } from "../../utils/riderFormats";
import IconLabel from "../ui/IconLabel";
import Row from "../ui/Row";
import Text from "../ui/Text";

const MAX_SEGMENT_COUNT = 12;

/** @param {{riderMatch: import("../../lib/apiTypes").RiderMatch}} props */
export default function RiderMatchSummary({ riderMatch }) {
  const { coveredCount, requiredCount, percent, shortages } = riderMatch;
  const segmentCount = Math.min(requiredCount, MAX_SEGMENT_COUNT);
  const filledCount = Math.floor((segmentCount * coveredCount) / requiredCount);

  return (
    <View style={styles.summary}>
      <Row wraps gap={6}>
        <Text variant="label">{formatRiderCoverage(riderMatch)}</Text>
        {requiredCount > 0 && (
          <Row style={styles.meter}>
            <Row aria-hidden gap={3} style={styles.segments}>
              {Array.from({ length: segmentCount }, (_, index) => (
                <View key={index} style={[styles.segment, index < filledCount && styles.filled]} />
              ))}
            </Row>
            <Text variant="captionStrong">{percent}%</Text>
          </Row>
        )}
      </Row>
      <Text variant="caption">{describeMissingItems(riderMatch)}</Text>
      {shortages.map((shortage) => (
        <IconLabel
          key={shortage.name}
          icon={TriangleAlert}
          label={formatShortage(shortage)}
          color={tones.warning.text}
        />
      ))}
    </View>
  );
}

function describeMissingItems({ requiredCount, missingItems }) {
  if (missingItems.length > 0) return `Missing: ${missingItems.join(", ")}`;
  return requiredCount === 0 ? "The rider asks for nothing essential" : "Nothing is missing";
}

const styles = StyleSheet.create({
  summary: { gap: 4, padding: 12, borderRadius: radii.nested, backgroundColor: colors.page },
  meter: { flexGrow: 1, flexBasis: 120 },
  segments: { flex: 1 },
  segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  filled: { backgroundColor: colors.accent },
});
