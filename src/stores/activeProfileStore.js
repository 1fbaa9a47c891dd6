import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { subscribeToSignOut } from "./authStore";

const NO_SELECTION = { profileId: null, segment: null };

/** The band or venue, and its segment, that the Bookings tab shows. */
export const useActiveProfileStore = create(
  persist(() => NO_SELECTION, {
    name: "active-profile",
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ profileId }) => ({ profileId }),
  }),
);

/** Without `profileId`, the selected profile stays. Without `segment`, its first one shows. */
export function selectProfile(profileId, segment = null) {
  useActiveProfileStore.setState((state) => ({ profileId: profileId ?? state.profileId, segment }));
}

subscribeToSignOut(() => useActiveProfileStore.setState(NO_SELECTION));
