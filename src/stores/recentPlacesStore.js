import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

const MAX_RECENT_PLACE_COUNT = 5;

export const useRecentPlacesStore = create(
  persist(() => ({ places: [] }), {
    name: "recent-places",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function addRecentPlace(place) {
  useRecentPlacesStore.setState(({ places }) => {
    const otherPlaces = places.filter(({ lat, lng }) => lat !== place.lat || lng !== place.lng);
    return { places: [place, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT) };
  });
}

export function clearRecentPlaces() {
  useRecentPlacesStore.setState({ places: [] });
}
