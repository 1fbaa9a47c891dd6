import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { getGearIcon } from "../../constants/gear";
import { colors, radii } from "../../constants/theme";
import IconSquare from "../ui/IconSquare";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** @param {{item: import("../../lib/apiTypes").GearItemResponse}} props */
export default function GearTile({ item, isSelected, onPress }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={item.name}
      aria-checked={isSelected}
      style={[styles.tile, isSelected && styles.selectedTile]}
      onPress={onPress}
    >
      <IconSquare
        icon={getGearIcon(item)}
        tone={isSelected ? "success" : "neutral"}
        style={isSelected && styles.selectedIcon}
      />
      <Text variant="captionStrong" style={[styles.name, isSelected && styles.selectedName]}>
        {item.name}
      </Text>
      {isSelected && (
        <View style={styles.tick}>
          <Check size={12} strokeWidth={3} color={colors.textInverse} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: 4,
    borderRadius: radii.nested,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.tint },
  selectedIcon: { backgroundColor: colors.card },
  name: { textAlign: "center" },
  selectedName: { color: colors.primary },
  tick: {
    position: "absolute",
    top: 6,
    right: 6,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
