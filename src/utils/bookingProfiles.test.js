import { resolveSelection } from "./bookingProfiles";

const BAND = { id: "band", kind: "band" };
const VENUE = { id: "venue", kind: "venue" };

test.each([
  ["nothing", { profileId: null, segment: null }, BAND, "offers"],
  ["a profile", { profileId: "venue", segment: null }, VENUE, "slots"],
  ["a profile and its segment", { profileId: "venue", segment: "gigs" }, VENUE, "gigs"],
  ["another profile's segment", { profileId: "venue", segment: "applied" }, BAND, "applied"],
  ["a profile that is gone", { profileId: "removed", segment: null }, BAND, "offers"],
])("a selection of %s resolves", (description, selection, profile, segment) => {
  expect(resolveSelection([BAND, VENUE], selection)).toEqual({ profile, segment });
});

test("a segment that no profile has falls back to the first segment", () => {
  expect(resolveSelection([VENUE], { segment: "offers" }).segment).toBe("slots");
});
