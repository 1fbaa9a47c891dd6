import { hasGearName, searchGear } from "./gearSearch";

const MONITOR = { name: "Floor monitor", aliases: ["wedge"] };
const DI_BOX = { name: "DI box", aliases: ["D.I."] };

test("searchGear finds an item by the plural of an alias", () => {
  expect(searchGear([MONITOR, DI_BOX], " WEDGES")).toEqual([MONITOR]);
});

test.each([
  ["floor monitors", true],
  ["Wedges", true],
  ["Floor", false],
])("hasGearName(Floor monitor, %p) is %p", (name, expectedResult) => {
  expect(hasGearName(MONITOR, name)).toBe(expectedResult);
});
