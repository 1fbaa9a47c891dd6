import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { formatCount } from "../../utils/numberFormats";
import Input from "../form/Input";
import GearCataloguePicker from "../gear/GearCataloguePicker";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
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
    <Sheet
      title="What do you have?"
      subtitle={`${formatCount(entries.length, "item")} on your list`}
      isFullHeight
      onClose={onClose}
    >
      <Input
        icon={Search}
        aria-label="Search gear"
        placeholder="Search gear"
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      <GearCataloguePicker searchText={searchText} isSelected={isSelected} onToggle={toggleItem} />
      <Text variant="caption">Not here? Go back and type it in your own words.</Text>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
