import { convertToRiderItem, findRiderError, mergeRiderItems } from "./riderItems";

const MONITOR = { category: "PA", name: "Floor monitor", required: false, quantity: 2 };
const CATALOGUE_ITEMS = [{ id: "floor_monitor", category: "PA" }];

describe("convertToRiderItem", () => {
  test("gives recognised gear its catalogue category and count", () => {
    const entry = { name: "wedges", count: 2, gearId: "floor_monitor" };

    expect(convertToRiderItem(entry, CATALOGUE_ITEMS, "stage")).toEqual({
      category: "PA",
      name: "Wedges",
      required: true,
      quantity: 2,
    });
  });

  test("gives free text the fallback category", () => {
    const entry = { name: "Theremin", count: null, gearId: null };

    expect(convertToRiderItem(entry, CATALOGUE_ITEMS, "stage").category).toBe("stage");
  });
});

test("mergeRiderItems raises the quantity of a listed item instead of repeating it", () => {
  const newItem = { ...MONITOR, name: "floor monitors", quantity: 3 };

  expect(mergeRiderItems([MONITOR], [newItem])).toEqual([{ ...MONITOR, quantity: 3 }]);
});

test.each([
  [Array(100).fill(MONITOR), null],
  [Array(101).fill(MONITOR), "A rider can have 100 items."],
  [[{ ...MONITOR, name: "n".repeat(81) }], "Use 80 characters or fewer for each item."],
])("findRiderError names the exceeded limit (case %#)", (items, expectedMessage) => {
  expect(findRiderError(items)).toBe(expectedMessage);
});
