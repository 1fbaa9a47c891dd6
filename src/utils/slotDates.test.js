import { findOccupiedDates } from "./slotDates";

test("a series is compared on each of its dates", () => {
  const slots = ["2027-05-14", "2027-05-15", "2027-05-28"].map((date) => ({
    state: "filled",
    startsAtLocal: `${date}T21:00:00`,
  }));

  expect(findOccupiedDates(slots, "2027-05-07", 3)).toEqual(["2027-05-14"]);
});

test("a withdrawn slot does not occupy its date", () => {
  const slots = [{ state: "withdrawn", startsAtLocal: "2027-05-07T21:00:00" }];

  expect(findOccupiedDates(slots, "2027-05-07", 1)).toEqual([]);
});
