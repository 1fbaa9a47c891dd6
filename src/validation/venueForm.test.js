import { buildNewVenueValues, buildVenueRequest, parseCapacity } from "./venueForm";

test.each(["1200", " 1200 ", "1,200", "1.200", "1 200", "1’200"])(
  "parseCapacity reads %j as 1200",
  (text) => expect(parseCapacity(text)).toBe(1200),
);

test.each(["", "1.5", "-40", "100-150", "about 200"])("parseCapacity refuses %j", (text) =>
  expect(parseCapacity(text)).toBeNull(),
);

test("a request includes gear text that was not added", () => {
  const values = { ...buildNewVenueValues(), gear: [{ text: "Drum kit" }], gearText: "2 x wedges" };

  expect(buildVenueRequest(values).gear).toEqual(["Drum kit", "2 x wedges"]);
});
