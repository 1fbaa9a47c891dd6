import { getPointNorthOf } from "../../tests/support/points";
import { getCheckInStatus } from "./checkInStatus";

// Starts on Friday at 22:30 in Austin.
const GIG = {
  state: "scheduled",
  lat: 30.2672,
  lng: -97.7431,
  checkIn: {
    opensAt: "2030-05-18T02:30:00Z",
    opensAtLocal: "2030-05-17T21:30:00",
    closesAt: "2030-05-18T07:30:00Z",
    closesAtLocal: "2030-05-18T02:30:00",
    radiusMeters: 300,
    points: 10,
  },
};

function buildPosition(distanceMeters, accuracyMeters = 10) {
  return { ...getPointNorthOf(GIG, distanceMeters), accuracyMeters };
}

function getStatus(overrides) {
  return getCheckInStatus({
    gig: GIG,
    nowMs: Date.parse("2030-05-18T00:15:00-05:00"),
    isPermissionGranted: true,
    position: buildPosition(100),
    ...overrides,
  });
}

test.each([
  ["2030-05-17T21:29:59", "tooEarly"],
  ["2030-05-17T21:30:00", "ready"],
  ["2030-05-18T00:15:00", "ready"],
  ["2030-05-18T02:30:00", "ready"],
  ["2030-05-18T02:30:01", "closed"],
])("at %s venue time the status is %s", (venueTime, expectedCode) => {
  expect(getStatus({ nowMs: Date.parse(`${venueTime}-05:00`) }).code).toBe(expectedCode);
});

test.each([
  [300, 10, "ready"],
  [301, 10, "tooFar"],
  [100, null, "ready"],
  [100, 300, "ready"],
  [100, 301, "imprecise"],
  [900, 2000, "imprecise"],
  [50_000, 2000, "tooFar"],
])("a fix %s m away with %s m accuracy is %s", (distanceMeters, accuracyMeters, expectedCode) => {
  const position = buildPosition(distanceMeters, accuracyMeters);

  expect(getStatus({ position }).code).toBe(expectedCode);
});

test.each([
  ["cancelled", { gig: { ...GIG, state: "cancelled" } }],
  ["checkedIn", { isCheckedIn: true }],
  ["offline", { isOffline: true }],
  ["noPermission", { isPermissionGranted: false, position: null }],
  ["noPosition", { position: null }],
  ["notLoaded", { gig: { ...GIG, checkIn: undefined } }],
])("the status is %s during the window", (expectedCode, overrides) => {
  expect(getStatus(overrides).code).toBe(expectedCode);
});

test("too early names the opening in venue time", () => {
  expect(getStatus({ nowMs: 0 }).reason).toMatch(/^Check-in opens Fri,\sMay\s17 at 9:30\sPM$/);
});

test("a distance just beyond the radius does not read as the radius", () => {
  expect(getStatus({ position: buildPosition(302) }).title).toBe(
    "You're 310\u00a0m from the venue",
  );
});
