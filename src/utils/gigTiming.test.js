import { formatGigDay, getGigPhase } from "./gigTiming";

// Austin's summer offset. The phone's zone in tests is Pacific/Auckland.
const VENUE_OFFSET = "-05:00";

function parseVenueTime(localTime) {
  return Date.parse(localTime + VENUE_OFFSET);
}

function buildGig(localTime, state = "scheduled") {
  const startsAt = new Date(parseVenueTime(localTime)).toISOString();
  return { startsAt, startsAtLocal: `${localTime}:00`, state };
}

test.each([
  ["2027-05-14T22:29", "upcoming"],
  ["2027-05-15T00:15", "onNow"],
  ["2027-05-15T02:30", "onNow"],
  ["2027-05-15T02:31", "past"],
])("at %s a gig that starts on May 14 at 22:30 is %s", (now, expectedPhase) => {
  expect(getGigPhase(buildGig("2027-05-14T22:30"), parseVenueTime(now))).toBe(expectedPhase);
});

test("a cancelled gig is never on now", () => {
  const gig = buildGig("2027-05-14T22:30", "cancelled");

  expect(getGigPhase(gig, parseVenueTime("2027-05-14T23:00"))).toBe("cancelled");
});

test.each([
  ["2027-05-14T12:00", "2027-05-14T15:00", "Today"],
  ["2027-05-14T12:00", "2027-05-14T21:00", "Tonight"],
  ["2027-05-14T12:00", "2027-05-15T00:30", "Tonight"],
  ["2027-05-14T23:00", "2027-05-15T21:00", "Tomorrow"],
  ["2027-05-15T00:15", "2027-05-15T21:00", "Today"],
  ["2027-05-14T12:00", "2027-05-16T21:00", "Sun,\u00a0May\u00a016"],
])("at %s venue time, a gig at %s reads %s", (now, start, expectedDay) => {
  expect(formatGigDay(buildGig(start), parseVenueTime(now))).toBe(expectedDay);
});
