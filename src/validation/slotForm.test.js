import { buildSlotRequest, buildSlotValues, SLOT_RULES, suggestDeadlineDate } from "./slotForm";

test.each([
  ["2027-04-02", "2027-03-26"],
  ["2027-03-08", "2027-03-07"],
  ["2027-03-02", "2027-03-02"],
])("on March 1, a slot on %s suggests the deadline %s", (date, expectedDate) => {
  expect(suggestDeadlineDate(date, "2027-03-01")).toBe(expectedDate);
});

test("an unedited slot produces a request with the same values", () => {
  const slot = {
    startsAtLocal: "2027-03-28T20:30:00",
    applyByLocal: "2027-03-21T00:00:00",
    durationMinutes: 60,
    styles: ["jazz"],
    feeOffered: "275.50",
    cancelNoticeDays: 14,
    priceNote: "Free",
    note: "",
  };

  expect(buildSlotRequest(buildSlotValues(slot))).toEqual(slot);
});

test.each(["", "1", "27", "2.5", "1e1", "four"])("%p is not a number of dates", (text) => {
  expect(SLOT_RULES.weekCount.validate(text)).toBe("Enter a whole number from 2 to 26.");
});
