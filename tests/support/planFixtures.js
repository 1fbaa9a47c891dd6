import { randomUUID } from "node:crypto";
import { addHours } from "date-fns/addHours";
import { DOWNTOWN_AUSTIN } from "../../dev/fakes/createFakeLocation";

/** Returns a GigDetail at the fake location that starts relative to the current time. */
export function buildGigFixture(server, { hoursUntilStart = 24, ...overrides } = {}) {
  const getInstant = (hours) => addHours(Date.now(), hoursUntilStart + hours).toISOString();
  return server.buildFixture("GigDetail", {
    ...DOWNTOWN_AUSTIN,
    id: randomUUID(),
    bandName: "Marlowe Quartet",
    placeName: "The Copper Heron",
    priceNote: "$12 at the door",
    startsAt: getInstant(0),
    venue: server.buildFixture("VenueSummary", { address: "410 Alder St", town: "Austin" }),
    checkIn: server.buildFixture("CheckInTerms", {
      opensAt: getInstant(-1),
      closesAt: getInstant(4),
      radiusMeters: 300,
      points: 10,
    }),
    ...overrides,
  });
}

/** Makes the stub server list a plan for each of `gigs`. */
export function setPlannedGigs(server, gigs, planOverrides) {
  const items = gigs.map((gig) =>
    server.buildFixture("PlanResponse", { gigId: gig.id, gig, isPast: false, ...planOverrides }),
  );
  server.setResponse("GET /plans", { items });
}
