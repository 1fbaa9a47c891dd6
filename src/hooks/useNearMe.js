import { useEffect, useEffectEvent, useRef, useState } from "react";
import { shallow } from "zustand/shallow";
import { updateFilters, useMapStore } from "../stores/mapStore";
import { calculateDistanceKm, roundPoint } from "../utils/geography";
import useLocateUser from "./useLocateUser";

// A smaller move repeats the last search, whose results are cached.
const MIN_AREA_CHANGE_KM = 0.25;

// About 100 m, because a search does not need the user's exact position.
const AREA_DECIMAL_COUNT = 3;

function buildArea(position, previousArea) {
  const isUnmoved =
    previousArea && calculateDistanceKm(position, previousArea) < MIN_AREA_CHANGE_KM;
  return roundPoint(isUnmoved ? previousArea : position, AREA_DECIMAL_COUNT);
}

/**
 * Searches around the user: once when the map is first shown, and on each `searchNearMe()`.
 * `onAreaNeeded` is called when the user must choose an area instead.
 */
export default function useNearMe({ isMapVisible, skipsFirstSearch, onAreaNeeded }) {
  const locateUser = useLocateUser();
  const [isLocating, setIsLocating] = useState(false);
  const [locationError, setLocationError] = useState(null);
  const hasBeenVisible = useRef(false);

  async function searchNearMe({ isAutomatic = false } = {}) {
    const { area } = useMapStore.getState();
    const isAreaUnchanged = () => useMapStore.getState().area === area;
    setIsLocating(true);
    setLocationError(null);
    try {
      const nearbyArea = buildArea(await locateUser(), area);
      // A late fix for the area on screen must not undo a pan or close a gig card.
      const isRedundant = isAutomatic && shallow(nearbyArea, area);
      if (isAreaUnchanged() && !isRedundant) updateFilters({ area: nearbyArea });
    } catch (error) {
      if (!isAreaUnchanged()) return;
      setLocationError(error);
      if (!isAutomatic || !area) onAreaNeeded();
    } finally {
      setIsLocating(false);
    }
  }

  const startFirstSearch = useEffectEvent(() => {
    if (!skipsFirstSearch) searchNearMe({ isAutomatic: true });
  });
  useEffect(() => {
    if (!isMapVisible || hasBeenVisible.current) return;
    hasBeenVisible.current = true;
    startFirstSearch();
  }, [isMapVisible]);

  return { isLocating, locationError, searchNearMe, clearError: () => setLocationError(null) };
}
