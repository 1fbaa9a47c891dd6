/**
 * Web Mercator conversions between points and screen positions.
 *
 * @typedef {{lat: number, lng: number}} Point
 * @typedef {Point & {zoom: number}} Camera The centre of the map. The world is 256 × 2^zoom dp wide.
 * @typedef {{width: number, height: number}} Size
 */

export const TILE_SIZE = 256;
const EQUATOR_LENGTH_KM = 40_075;
const MAX_LATITUDE = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;

function getWorldSize(zoom) {
  return TILE_SIZE * 2 ** zoom;
}

export function wrapLongitude(lng) {
  return lng - 360 * Math.round(lng / 360);
}

function convertLatitudeToRadians(lat) {
  return Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
}

/** Returns the distance south of the equator, as a fraction of the world's size. */
function projectLatitude(lat) {
  return -Math.asinh(Math.tan(convertLatitudeToRadians(lat))) / (2 * Math.PI);
}

function unprojectLatitude(worldY) {
  return Math.atan(Math.sinh(-worldY * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** Returns the position of `point` in dp from the top left of a map of `size`. */
export function projectPoint(point, camera, size) {
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: size.width / 2 + (wrapLongitude(point.lng - camera.lng) / 360) * worldSize,
    y: size.height / 2 + (projectLatitude(point.lat) - projectLatitude(camera.lat)) * worldSize,
  };
}

/** Returns `camera` moved right by `x` dp and down by `y` dp. */
export function translateCamera(camera, { x = 0, y = 0 }) {
  const worldSize = getWorldSize(camera.zoom);
  return {
    lat: unprojectLatitude(projectLatitude(camera.lat) + y / worldSize),
    lng: wrapLongitude(camera.lng + (x / worldSize) * 360),
    zoom: camera.zoom,
  };
}

export function getKmPerDp({ lat, zoom }) {
  return (EQUATOR_LENGTH_KM * Math.cos(convertLatitudeToRadians(lat))) / getWorldSize(zoom);
}

/** Returns the camera at which a circle of `radiusKm` around `point` is `diameter` dp wide. */
export function fitCameraToRadius({ lat, lng }, radiusKm, diameter) {
  const zoom = Math.log2((getKmPerDp({ lat, zoom: 0 }) * diameter) / (2 * radiusKm));
  return { lat, lng, zoom };
}
