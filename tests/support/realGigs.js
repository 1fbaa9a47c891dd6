import { millisecondsInDay } from "date-fns/constants";

/** Returns the wall-clock time in Austin at `offsetMs` from now, as `2027-07-17T21:00:00`. */
export function getAustinTime(offsetMs) {
  // The Swedish locale formats dates as ISO 8601 does.
  return new Date(Date.now() + offsetMs)
    .toLocaleString("sv-SE", { timeZone: "America/Chicago" })
    .replace(" ", "T");
}

/** Publishes a band's own gig, by default in downtown Austin in three days. */
export function publishGig(account, band, overrides) {
  return account.api.post("/gigs", {
    bandId: band.id,
    placeName: "Lantern Yard",
    lat: 30.2672,
    lng: -97.7431,
    startsAtLocal: getAustinTime(3 * millisecondsInDay),
    style: band.styles[0],
    priceNote: "$12 at the door",
    ...overrides,
  });
}
