import { StyleSheet } from "react-native";
import { colors, radii, shadows, sizes } from "../../constants/theme";
import Row from "./Row";
import Text from "./Text";
import Touchable from "./Touchable";

export default function Chip({
  label,
  count,
  icon: Icon,
  color = colors.primary,
  isSelected = false,
  isFloating = false,
  ...props
}) {
  const selectedColor = isSelected ? colors.textInverse : undefined;
  return (
    <Touchable
      role="checkbox"
      aria-label={count === undefined ? label : `${label} ${count}`}
      aria-checked={isSelected}
      style={styles.touchTarget}
      {...props}
    >
      <Row
        gap={6}
        style={[
          styles.chip,
          isFloating && styles.floating,
          isSelected && { backgroundColor: color, borderColor: color },
        ]}
      >
        {Icon && <Icon size={16} color={selectedColor ?? color} />}
        <Text variant="label" color={selectedColor} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && <Text color={selectedColor ?? colors.textMuted}>{count}</Text>}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
  chip: {
    minHeight: 36,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  floating: { borderColor: colors.card, boxShadow: shadows.floating },
  label: { flexShrink: 1 },
});
