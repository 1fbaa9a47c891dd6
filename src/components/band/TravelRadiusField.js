import Slider from "@react-native-community/slider";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { colors, sizes } from "../../constants/theme";
import { formatDistance } from "../../utils/numberFormats";
import FieldFrame from "../form/FieldFrame";
import Row from "../ui/Row";
import Text from "../ui/Text";

const LABEL = "How far you travel";
const RADIUS_STEPS_KM = [
  2, 5, 10, 15, 20, 25, 30, 40, 50, 60, 80, 100, 125, 150, 200, 250, 300, 400, 500,
];

export default function TravelRadiusField({ control, name }) {
  const { field, fieldState } = useController({ control, name });
  const radiusText = formatDistance(field.value);
  // Slider positions start at 1, because the slider ignores a `value` of 0.
  const position = RADIUS_STEPS_KM.findIndex((radiusKm) => radiusKm >= field.value) + 1;

  return (
    <FieldFrame label={LABEL} error={fieldState.error?.message} style={styles.frame}>
      <Row gap={12}>
        <Slider
          accessibilityLabel={LABEL}
          accessibilityValue={{ text: radiusText }}
          tapToSeek
          step={1}
          minimumValue={1}
          maximumValue={RADIUS_STEPS_KM.length}
          value={position}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.borderStrong}
          thumbTintColor={colors.primary}
          style={styles.slider}
          onValueChange={(value) => field.onChange(RADIUS_STEPS_KM[Math.round(value) - 1])}
        />
        <Text variant="heading" style={styles.radius}>
          {radiusText}
        </Text>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0 },
  slider: { flex: 1, height: sizes.touchTarget },
  radius: { minWidth: 76, textAlign: "right" },
});
