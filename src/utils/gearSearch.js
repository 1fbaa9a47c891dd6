import { foldText } from "./textSearch";

const foldGearName = (name) => foldText(name).replace(/(.)s$/, "$1");
// Each render of the picker compares every tile with up to 100 rider items.
const namesByItem = new WeakMap();

function listGearNames(item) {
  if (!namesByItem.has(item)) namesByItem.set(item, [item.name, ...item.aliases].map(foldGearName));
  return namesByItem.get(item);
}

/** Returns the catalogue items whose name or an alias contains `searchText`. */
export function searchGear(items, searchText) {
  const searchKey = foldGearName(searchText);
  return items.filter((item) => listGearNames(item).some((name) => name.includes(searchKey)));
}

/** Returns true if `name` is the name or an alias of the catalogue `item`. */
export function hasGearName(item, name) {
  return listGearNames(item).includes(foldGearName(name));
}

export function isSameGearName(firstName, secondName) {
  return foldGearName(firstName) === foldGearName(secondName);
}
