import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { showToast } from "../../stores/toastStore";
import { isSameGearName } from "../../utils/gearSearch";
import { formatCount } from "../../utils/numberFormats";
import { findRiderError, mergeRiderItems } from "../../utils/riderItems";
import Input from "../form/Input";
import GearCataloguePicker from "../gear/GearCataloguePicker";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
import TypedGearCard from "./TypedGearCard";

/** Adds catalogue items or typed text to `items`. Each change applies at once. */
export default function RiderGearSheet({ items, onChange, onClose }) {
  const [searchText, setSearchText] = useState("");
  const isListed = (gear) => items.some((item) => isSameGearName(item.name, gear.name));

  /** Returns false, after showing the reason, if the rider cannot take `newItems`. */
  function addItems(newItems) {
    const mergedItems = mergeRiderItems(items, newItems);
    const errorMessage = findRiderError(mergedItems);
    if (errorMessage) showToast(errorMessage, { tone: "danger" });
    else onChange(mergedItems);
    return errorMessage === null;
  }

  function addTypedItems(newItems) {
    if (!addItems(newItems)) return;
    setSearchText("");
    showToast(`${formatCount(newItems.length, "item")} added`);
  }

  function toggleGear({ category, name }) {
    if (isListed({ name })) onChange(items.filter((item) => !isSameGearName(item.name, name)));
    else addItems([{ category, name, required: true, quantity: 1 }]);
  }

  return (
    <Sheet
      title="Add gear"
      subtitle={`${formatCount(items.length, "item")} in your rider`}
      isFullHeight
      onClose={onClose}
    >
      <Input
        icon={Search}
        aria-label="Search or type gear"
        placeholder="Search, or type your own"
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      <GearCataloguePicker searchText={searchText} isSelected={isListed} onToggle={toggleGear} />
      {searchText.trim() !== "" && <TypedGearCard text={searchText.trim()} onAdd={addTypedItems} />}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
