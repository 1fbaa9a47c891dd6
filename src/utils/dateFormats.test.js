import { formatLocal } from "./dateFormats";

test("a venue time is shown as entered, whatever the phone's zone", () => {
  expect(formatLocal("2027-07-17T21:00:00", "time")).toMatch(/^9:00\sPM$/);
});

test("a venue time that the phone's own clock change skips is not shifted", () => {
  expect(formatLocal("2027-09-26T02:30:00", "time")).toMatch(/^2:30\sAM$/);
});

test("a short date cannot break across lines", () => {
  expect(formatLocal("2027-07-17", "shortDate")).toBe("Sat,\u00a0Jul\u00a017");
});
