import { foldText } from "./textSearch";

const foldGearName = (name) => foldText(name).replace(/(.)s$/, "$1");
const listGearNames = (item) => [item.name, ...item.aliases].map(foldGearName);

/** Returns the catalogue items whose name or an alias contains `searchText`. */
export function searchGear(items, searchText) {
  const searchKey = foldGearName(searchText);
  return items.filter((item) => listGearNames(item).some((name) => name.includes(searchKey)));
}

export function isSameGearName(firstName, secondName) {
  return foldGearName(firstName) === foldGearName(secondName);
}
