import getDistance from "geolib/es/getDistance";

/** Returns the great-circle distance between two `{lat, lng}` points. */
export function calculateDistanceKm(origin, destination) {
  return getDistance(origin, destination) / 1000;
}

export function roundPoint({ lat, lng }, decimalCount) {
  return { lat: Number(lat.toFixed(decimalCount)), lng: Number(lng.toFixed(decimalCount)) };
}
