import { DEFAULT_CURRENCY } from "../utils/currencies";

const CAPACITY_PATTERN = /^(\d+|\d{1,3}([,.'’\s]\d{3})+)$/;

/** Returns the number in `180`, `1,200`, `1.200` or `1 200`, or null for other text. */
export function parseCapacity(text) {
  return CAPACITY_PATTERN.test(text.trim()) ? Number(text.replace(/\D/g, "")) : null;
}

export function buildNewVenueValues(name = "") {
  return {
    name,
    address: "",
    point: null,
    timeZone: null,
    capacity: "",
    currency: DEFAULT_CURRENCY,
    gear: [],
    gearText: "",
  };
}

/** @param {import("../lib/apiTypes").ManagedVenue} venue */
export function buildVenueValues(venue) {
  return {
    name: venue.name,
    address: venue.address,
    point: { lat: venue.lat, lng: venue.lng },
    timeZone: venue.timeZone,
    capacity: String(venue.capacity),
    currency: venue.currency,
    gear: venue.gearEntries,
    gearText: "",
  };
}

/** The request includes gear text that was typed but not added. The server splits it. */
export function buildVenueRequest({ point, capacity, gear, gearText, ...fields }) {
  return {
    ...fields,
    ...point,
    capacity: parseCapacity(capacity),
    gear: [...gear.map((entry) => entry.text), gearText].filter(Boolean),
  };
}
