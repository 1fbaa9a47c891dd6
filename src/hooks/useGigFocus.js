import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { selectPoints, updateFilters } from "../stores/mapStore";
import { showErrorToast } from "../stores/toastStore";
import { getPointId } from "../utils/gigPins";
import { getLocalDate } from "../utils/localDates";
import { fetchGig } from "./useGigs";

const FOCUS_RADIUS_KM = 10;
const FOCUS_ZOOM = 13.5;

function focusGig(gig) {
  const area = { lat: gig.lat, lng: gig.lng, radiusKm: FOCUS_RADIUS_KM, zoom: FOCUS_ZOOM };
  updateFilters({ area, day: getLocalDate(gig.startsAtLocal), styleIds: [] });
  selectPoints([getPointId(area)]);
}

/** Moves the map to the place and day of the route's `gigId`, and opens that gig's card. */
export default function useGigFocus(gigId) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!gigId) return;
    let isCurrentRequest = true;

    async function loadAndFocusGig() {
      const gig = await fetchGig(gigId).catch(showErrorToast);
      if (!isCurrentRequest) return;
      if (gig) focusGig(gig);
      navigation.setParams({ gigId: undefined });
    }

    loadAndFocusGig();
    return () => {
      isCurrentRequest = false;
    };
  }, [gigId, navigation]);
}
