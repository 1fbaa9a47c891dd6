import { create } from "zustand";

export const usePlayerStore = create(() => ({
  /** A radio track, or a track that the user picked, which has no `reason`. */
  currentTrack: null,
  /** The radio tracks that follow `currentTrack`. */
  upcomingTracks: [],
  /** The ids of the latest tracks that played or were skipped, oldest first. */
  recentTrackIds: [],
  /** The `{lat, lng}` around which the radio looks for gigs. */
  radioArea: null,
  /** @type {"idle" | "loading" | "playing" | "paused"} "idle" means that no audio is loaded. */
  status: "idle",
  positionSec: 0,
  isFetchingQueue: false,
  consecutiveFailureCount: 0,
}));

export function useCurrentTrack() {
  return usePlayerStore((state) => state.currentTrack);
}

/** Returns the player's status if `trackId` is the current track, and otherwise "idle". */
export function useTrackStatus(trackId) {
  return usePlayerStore((state) => (state.currentTrack?.id === trackId ? state.status : "idle"));
}

/** Changes several times a second during playback, so only progress bars subscribe to it. */
export function usePositionSec() {
  return usePlayerStore((state) => state.positionSec);
}
