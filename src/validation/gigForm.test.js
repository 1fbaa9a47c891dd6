import { buildNewGigValues } from "./gigForm";

test("a new gig takes a preselected start", () => {
  const values = buildNewGigValues({ styles: ["jazz"] }, null, "2027-02-08T21:00:00");

  expect(values).toMatchObject({ date: "2027-02-08", time: "21:00" });
});
