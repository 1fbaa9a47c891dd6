import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import Row from "./Row";
import Text from "./Text";

/** A small icon followed by a caption, such as a time or a distance. */
export default function IconLabel({
  icon: Icon,
  label,
  color = colors.textMuted,
  variant = "caption",
  numberOfLines,
}) {
  return (
    <Row gap={variant === "overline" ? 8 : 4} style={styles.shrinking}>
      <Icon size={14} color={color} style={styles.icon} />
      <Text variant={variant} color={color} numberOfLines={numberOfLines} style={styles.shrinking}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  icon: { flexShrink: 0 },
});
