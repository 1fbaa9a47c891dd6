import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../../constants/theme";
import { formatCount } from "../../utils/numberFormats";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import { FIGURE_COLUMNS, NAME_COLUMN } from "./comparisonColumns";

export default function ComparisonHeader({ bandCount, order, onChange }) {
  return (
    <Row gap={0} style={styles.header}>
      <SortButton
        column={{ ...NAME_COLUMN, label: formatCount(bandCount, "band") }}
        order={order}
        style={styles.nameColumn}
        onChange={onChange}
      />
      {FIGURE_COLUMNS.map((column) => (
        <SortButton
          key={column.sort}
          column={column}
          order={order}
          style={[styles.figureColumn, { minWidth: column.minWidth }]}
          onChange={onChange}
        />
      ))}
    </Row>
  );
}

function SortButton({ column, order, style, onChange }) {
  const isActive = column.sort === order.sort;
  const Arrow = order.descending ? ArrowDown : ArrowUp;
  const direction = order.descending ? "descending" : "ascending";
  const descending = isActive ? !order.descending : column.descending;
  return (
    <Touchable
      aria-label={isActive ? `Sorted by ${column.name}, ${direction}` : `Sort by ${column.name}`}
      style={[styles.button, style]}
      onPress={() => onChange({ sort: column.sort, descending })}
    >
      <Text variant="overline" color={isActive ? colors.primary : undefined} style={styles.label}>
        {column.label}
      </Text>
      {isActive && <Arrow size={12} strokeWidth={3} color={colors.primary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  button: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center" },
  nameColumn: { flex: 1 },
  figureColumn: { justifyContent: "flex-end", paddingLeft: 6 },
  label: { letterSpacing: 0.5 },
});
