import { StyleSheet, View } from "react-native";
import { GEAR_CATEGORIES } from "../../constants/gear";
import { useGearCatalogueQuery } from "../../hooks/useGear";
import { searchGear } from "../../utils/gearSearch";
import TileGridSkeleton from "../skeletons/TileGridSkeleton";
import QueryView from "../ui/QueryView";
import SectionLabel from "../ui/SectionLabel";
import GearTile from "./GearTile";

/** The catalogue items that match `searchText`, by category. Both callbacks receive an item. */
export default function GearCataloguePicker({ searchText = "", isSelected, onToggle }) {
  const catalogueQuery = useGearCatalogueQuery();

  function renderCategory(category, items) {
    const categoryItems = items.filter((item) => item.category === category.id);
    const matchingItems = searchGear(categoryItems, searchText);
    if (matchingItems.length === 0) return null;
    return (
      <View key={category.id} style={styles.category}>
        <SectionLabel>{category.name}</SectionLabel>
        <View style={styles.grid}>
          {matchingItems.map((item) => (
            <View key={item.id} style={styles.cell}>
              <GearTile item={item} isSelected={isSelected(item)} onPress={() => onToggle(item)} />
            </View>
          ))}
        </View>
      </View>
    );
  }

  return (
    <QueryView query={catalogueQuery} skeleton={<TileGridSkeleton />}>
      {({ items }) => GEAR_CATEGORIES.map((category) => renderCategory(category, items))}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  category: { gap: 8 },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -4 },
  cell: { width: "33.3%", padding: 4 },
});
