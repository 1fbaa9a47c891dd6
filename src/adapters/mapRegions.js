import { Platform } from "react-native";
import { projectLatitude, TILE_SIZE, unprojectLatitude } from "../utils/mapProjection";

/** Returns a react-native-maps region. It is a thin strip, so its width alone sets the zoom. */
export function convertToRegion({ lat, lng, zoom }, size) {
  const longitudeDelta = (360 * size.width) / (TILE_SIZE * 2 ** zoom);
  return { latitude: lat, longitude: lng, latitudeDelta: longitudeDelta / 100, longitudeDelta };
}

export function convertToCamera(region, size) {
  // On Android the delta is negative when the region crosses the antimeridian.
  const longitudeDelta = region.longitudeDelta + (region.longitudeDelta > 0 ? 0 : 360);
  return {
    lat: Platform.OS === "android" ? getCenterLatitude(region) : region.latitude,
    lng: region.longitude,
    zoom: Math.log2((360 * size.width) / (TILE_SIZE * longitudeDelta)),
  };
}

/** Android reports the mean of the edge latitudes, which is not the centre of a Mercator map. */
function getCenterLatitude({ latitude, latitudeDelta }) {
  const northY = projectLatitude(latitude + latitudeDelta / 2);
  const southY = projectLatitude(latitude - latitudeDelta / 2);
  return unprojectLatitude((northY + southY) / 2);
}
