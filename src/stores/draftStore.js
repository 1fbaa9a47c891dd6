import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { subscribeToSignOut } from "./authStore";

const NO_DRAFTS = { textsByApplicationId: {} };

/** The composer's text in each thread. */
const useDraftStore = create(
  persist(() => NO_DRAFTS, {
    name: "message-drafts",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setDraft(applicationId, text) {
  useDraftStore.setState(({ textsByApplicationId }) => ({
    // JSON omits an undefined value, so an emptied draft leaves the storage.
    textsByApplicationId: { ...textsByApplicationId, [applicationId]: text || undefined },
  }));
}

export function useDraft(applicationId) {
  return useDraftStore((state) => state.textsByApplicationId[applicationId] ?? "");
}

subscribeToSignOut(() => useDraftStore.setState(NO_DRAFTS));
