import Package from "lucide-react-native/icons/package";
import { StyleSheet } from "react-native";
import { getGearIcon } from "../../constants/gear";
import { colors, radii } from "../../constants/theme";
import { useGearCatalogueQuery } from "../../hooks/useGear";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** A gear entry as the venue typed it, after the icon of its catalogue item. */
export default function GearEntryLabel({ entry, children }) {
  const { data: catalogue } = useGearCatalogueQuery();
  const item = catalogue?.items.find(({ id }) => id === entry.gearId);
  return (
    <IconPill icon={item ? getGearIcon(item) : Package} label={entry.text}>
      {children}
    </IconPill>
  );
}

function IconPill({ icon: Icon, label, children }) {
  return (
    <Row gap={6} style={styles.pill}>
      <Icon size={16} color={colors.primary} />
      <Text variant="captionStrong" style={styles.label}>
        {label}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
});
