/** `venue` is a preselected venue, or null. */
export function buildNewGigValues(band, venue) {
  return {
    locationType: "venue",
    venue,
    placeName: "",
    point: null,
    timeZone: null,
    date: "",
    time: "",
    style: band.styles[0],
    priceNote: "",
  };
}

/** @param {import("../lib/apiTypes").GigDetail} gig */
export function buildGigValues(gig) {
  const [date, time] = gig.startsAtLocal.split("T");
  return {
    locationType: gig.venue ? "venue" : "place",
    venue: gig.venue,
    placeName: gig.venue ? "" : gig.placeName,
    point: gig.venue ? null : { lat: gig.lat, lng: gig.lng },
    timeZone: gig.venue ? null : gig.timeZone,
    date,
    time: time.slice(0, "HH:mm".length),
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
    startsAtLocal: `${values.date}T${values.time}:00`,
    style: values.style,
    priceNote: values.priceNote,
  };
}
