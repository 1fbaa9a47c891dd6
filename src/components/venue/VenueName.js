import BadgeCheck from "lucide-react-native/icons/badge-check";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** A venue's name, followed by a mark when it is verified. */
export default function VenueName({
  name,
  isVerified,
  variant = "subheading",
  style,
  ...textProps
}) {
  return (
    <Row gap={4} style={[styles.shrinking, style]}>
      <Text variant={variant} numberOfLines={1} style={styles.shrinking} {...textProps}>
        {name}
      </Text>
      {isVerified && (
        <View accessible role="img" aria-label="Verified venue">
          <BadgeCheck size={15} color={colors.primary} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
