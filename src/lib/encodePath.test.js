import encodePath from "./encodePath";

test("a value cannot add a path segment or a query", () => {
  const venueId = "../me?all=1";

  expect(encodePath`/venues/${venueId}/slots`).toBe("/venues/..%2Fme%3Fall%3D1/slots");
});
