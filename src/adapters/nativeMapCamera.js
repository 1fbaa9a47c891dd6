import { TILE_SIZE, wrapLongitude } from "../utils/mapProjection";

const MEASUREMENT_DISTANCE = 100;

/** Returns a react-native-maps region. It is a thin strip, so its width alone sets the zoom. */
export function convertToRegion({ lat, lng, zoom }, size) {
  const longitudeDelta = (360 * size.width) / (TILE_SIZE * 2 ** zoom);
  return { latitude: lat, longitude: lng, latitudeDelta: longitudeDelta / 100, longitudeDelta };
}

/**
 * Returns the camera of a react-native-maps view, from the coordinates of two screen positions.
 * A reported region would misalign overlays, because its centre need not be that of the view.
 */
export async function measureCamera(map, size) {
  const x = size.width / 2;
  const y = size.height / 2;
  const [center, east] = await Promise.all([
    map.coordinateForPoint({ x, y }),
    map.coordinateForPoint({ x: x + MEASUREMENT_DISTANCE, y }),
  ]);
  const degreesPerDp = wrapLongitude(east.longitude - center.longitude) / MEASUREMENT_DISTANCE;
  return {
    lat: center.latitude,
    lng: wrapLongitude(center.longitude),
    zoom: Math.log2(360 / (TILE_SIZE * degreesPerDp)),
  };
}
