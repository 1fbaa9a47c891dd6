import { useState } from "react";
import { formatCount } from "../../utils/numberFormats";
import GearCatalogueSheet from "../gear/GearCatalogueSheet";
import Text from "../ui/Text";

/** Toggles catalogue items in a venue's gear `entries`. */
export default function GearPickerSheet({ entries, onChange, onClose }) {
  const [searchText, setSearchText] = useState("");
  const isSelected = (item) => entries.some((entry) => entry.gearId === item.id);

  function toggleItem(item) {
    onChange(
      isSelected(item)
        ? entries.filter((entry) => entry.gearId !== item.id)
        : [...entries, { text: item.name, gearId: item.id }],
    );
  }

  return (
    <GearCatalogueSheet
      title="What do you have?"
      subtitle={`${formatCount(entries.length, "item")} on your list`}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      isSelected={isSelected}
      onToggle={toggleItem}
      onClose={onClose}
    >
      <Text variant="caption">Not here? Go back and type it in your own words.</Text>
    </GearCatalogueSheet>
  );
}
