import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import Trash from "lucide-react-native/icons/trash";
import { StyleSheet, View } from "react-native";
import { MAX_RIDER_ITEM_QUANTITY } from "../../constants/apiLimits";
import { colors, radii, sizes } from "../../constants/theme";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** `onChange` receives the changed fields of `item`. */
export default function RiderItemRow({ item, onChange, onRemove }) {
  const { name, quantity, required } = item;
  const CheckboxIcon = required ? SquareCheck : Square;
  return (
    <Row>
      <Touchable
        role="checkbox"
        aria-label={`${name} is required`}
        aria-checked={required}
        style={styles.requiredToggle}
        onPress={() => onChange({ required: !required })}
      >
        <CheckboxIcon size={22} color={required ? colors.primary : colors.inputBorder} />
        <View style={styles.text}>
          <Text variant="label">{name}</Text>
          <Text variant="caption">{required ? "Required" : "Optional"}</Text>
        </View>
      </Touchable>
      <Row gap={0} style={styles.stepper}>
        {quantity > 1 ? (
          <IconButton
            icon={Minus}
            label={`Decrease ${name}`}
            onPress={() => onChange({ quantity: quantity - 1 })}
          />
        ) : (
          <IconButton
            icon={Trash}
            label={`Remove ${name}`}
            color={colors.textMuted}
            onPress={onRemove}
          />
        )}
        <Text aria-live="polite" variant="figure" style={styles.quantity}>
          {quantity}
        </Text>
        <IconButton
          icon={Plus}
          label={`Increase ${name}`}
          disabled={quantity >= MAX_RIDER_ITEM_QUANTITY}
          onPress={() => onChange({ quantity: quantity + 1 })}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  requiredToggle: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  text: { flex: 1 },
  stepper: { borderRadius: radii.pill, backgroundColor: colors.fill },
  quantity: { minWidth: 20, textAlign: "center" },
});
