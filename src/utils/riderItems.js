import {
  MAX_RIDER_ITEM_COUNT,
  MAX_RIDER_ITEM_NAME_LENGTH,
  MAX_RIDER_ITEM_QUANTITY,
} from "../constants/apiLimits";
import { isSameGearName } from "./gearSearch";

/** Converts an entry of `parseGearList`. Free text takes `fallbackCategory`. */
export function convertToRiderItem({ name, count, gearId }, catalogueItems, fallbackCategory) {
  return {
    category: catalogueItems.find((item) => item.id === gearId)?.category ?? fallbackCategory,
    name: name.charAt(0).toUpperCase() + name.slice(1),
    required: true,
    quantity: Math.min(count || 1, MAX_RIDER_ITEM_QUANTITY),
  };
}

/** Appends `newItems`. An item that is already listed keeps its row, with the larger quantity. */
export function mergeRiderItems(items, newItems) {
  const mergedItems = [...items];
  for (const newItem of newItems) {
    const index = mergedItems.findIndex((item) => isSameGearName(item.name, newItem.name));
    if (index === -1) {
      mergedItems.push(newItem);
    } else {
      const quantity = Math.max(mergedItems[index].quantity, newItem.quantity);
      mergedItems[index] = { ...mergedItems[index], quantity };
    }
  }
  return mergedItems;
}

/** Returns a message if the server would refuse `items`, and otherwise null. */
export function findRiderError(items) {
  if (items.length > MAX_RIDER_ITEM_COUNT) return `A rider can have ${MAX_RIDER_ITEM_COUNT} items.`;
  if (items.some((item) => item.name.length > MAX_RIDER_ITEM_NAME_LENGTH)) {
    return `Use ${MAX_RIDER_ITEM_NAME_LENGTH} characters or fewer for each item.`;
  }
  return null;
}
