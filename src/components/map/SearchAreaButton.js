import RotateCw from "lucide-react-native/icons/rotate-cw";
import { MAX_SEARCH_RADIUS_KM } from "../../constants/apiLimits";
import { updateFilters } from "../../stores/mapStore";
import { getKmPerDp } from "../../utils/mapProjection";
import MapButton from "./MapButton";

/** Searches a circle that covers the visible map, and leaves the camera where it is. */
export default function SearchAreaButton({ camera, size }) {
  function searchVisibleArea() {
    const cornerDistanceKm = (Math.hypot(size.width, size.height) / 2) * getKmPerDp(camera);
    const radiusKm = Math.min(MAX_SEARCH_RADIUS_KM, Math.ceil(cornerDistanceKm));
    updateFilters({ area: { ...camera, radiusKm } });
  }

  return <MapButton icon={RotateCw} label="Search this area" onPress={searchVisibleArea} />;
}
