import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { useShallow } from "zustand/react/shallow";
import { formatPlaceName } from "../utils/placeFormats";

/**
 * @typedef {object} Area
 * @property {number} lat
 * @property {number} lng
 * @property {string} [name] Without it, the area is named after the nearest town.
 * @property {number} [radiusKm] Without it, the server widens the search.
 * @property {number} [zoom] Without it, the camera fits the radius.
 */

const DEFAULT_FILTERS = {
  /** @type {"upcoming" | "today" | "weekend"} */
  when: "upcoming",
  /** A `yyyy-MM-dd` date that replaces `when`. */
  day: null,
  styleIds: [],
};

/** The map's filters and its selected pin. Only the area outlives the app's process. */
export const useMapStore = create(
  persist(() => ({ area: null, ...DEFAULT_FILTERS, selectedPointIds: [] }), {
    name: "map-area",
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ area }) => ({ area }),
  }),
);

export function useMapFilters() {
  return useMapStore(useShallow(({ selectedPointIds, ...filters }) => filters));
}

export function updateFilters(changes) {
  useMapStore.setState({ ...changes, selectedPointIds: [] });
}

/** @param {import("../lib/apiTypes").PlaceResponse} place */
export function searchPlace(place) {
  updateFilters({ area: { lat: place.lat, lng: place.lng, name: formatPlaceName(place) } });
}

export function hasActiveFilters({ when, day, styleIds }) {
  return when !== DEFAULT_FILTERS.when || day !== null || styleIds.length > 0;
}

export function clearFilters() {
  updateFilters(DEFAULT_FILTERS);
}

export function selectPoints(selectedPointIds) {
  useMapStore.setState({ selectedPointIds });
}

export function clearSelection() {
  selectPoints([]);
}
