import computeDestinationPoint from "geolib/es/computeDestinationPoint";

const NORTH_BEARING = 0;

export function getPointNorthOf({ lat, lng }, distanceMeters) {
  const { latitude } = computeDestinationPoint({ lat, lng }, distanceMeters, NORTH_BEARING);
  return { lat: latitude, lng };
}
