import { useState } from "react";
import { showToast } from "../../stores/toastStore";
import { hasGearName } from "../../utils/gearSearch";
import { formatCount } from "../../utils/numberFormats";
import { findRiderError, mergeRiderItems } from "../../utils/riderItems";
import GearCatalogueSheet from "../gear/GearCatalogueSheet";
import TypedGearCard from "./TypedGearCard";

/** Adds catalogue items or typed text to `items`. Each change applies at once. */
export default function RiderGearSheet({ items, onChange, onClose }) {
  const [searchText, setSearchText] = useState("");
  const isListed = (gear) => items.some((item) => hasGearName(gear, item.name));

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

  function toggleGear(gear) {
    if (isListed(gear)) onChange(items.filter((item) => !hasGearName(gear, item.name)));
    else addItems([{ category: gear.category, name: gear.name, required: true, quantity: 1 }]);
  }

  return (
    <GearCatalogueSheet
      title="Add gear"
      subtitle={`${formatCount(items.length, "item")} in your rider`}
      searchLabel="Search or type gear"
      searchText={searchText}
      onSearchTextChange={setSearchText}
      isSelected={isListed}
      onToggle={toggleGear}
      onClose={onClose}
    >
      {searchText.trim() !== "" && <TypedGearCard text={searchText.trim()} onAdd={addTypedItems} />}
    </GearCatalogueSheet>
  );
}
