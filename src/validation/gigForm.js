import { joinLocalDateTime, splitLocalDateTime } from "../utils/localDates";

/** `venue` is a preselected venue, or null. `startsAtLocal` is an optional preselected start. */
export function buildNewGigValues(band, venue, startsAtLocal) {
  return {
    locationType: "venue",
    venue,
    placeName: "",
    point: null,
    timeZone: null,
    ...(startsAtLocal ? splitLocalDateTime(startsAtLocal) : { date: "", time: "" }),
    style: band.styles[0],
    priceNote: "",
  };
}

/** @param {import("../lib/apiTypes").GigDetail} gig */
export function buildGigValues(gig) {
  return {
    locationType: gig.venue ? "venue" : "place",
    venue: gig.venue,
    placeName: gig.venue ? "" : gig.placeName,
    point: gig.venue ? null : { lat: gig.lat, lng: gig.lng },
    timeZone: gig.venue ? null : gig.timeZone,
    ...splitLocalDateTime(gig.startsAtLocal),
    style: gig.style,
    priceNote: gig.priceNote,
  };
}

/** The start is sent as typed. The server converts it with the location's time zone. */
export function buildGigRequest(values) {
  const location =
    values.locationType === "venue"
      ? { venueId: values.venue.id }
      : { placeName: values.placeName, timeZone: values.timeZone, ...values.point };
  return {
    ...location,
    startsAtLocal: joinLocalDateTime(values.date, values.time),
    style: values.style,
    priceNote: values.priceNote,
  };
}
