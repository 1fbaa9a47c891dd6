import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { setRadioQueue } from "../services/playback";
import { getRadioQueue } from "../services/radioApi";
import { useUserId } from "../stores/authStore";
import { useMapStore } from "../stores/mapStore";
import { usePlayerStore } from "../stores/playerStore";
import { roundPoint } from "../utils/geography";
import { useUserPosition } from "./useUserPosition";

// One decimal is about 10 km, so a walk across town does not reshuffle the queue.
const AREA_DECIMAL_COUNT = 1;

/** Fetches a queue and hands it to the player, which fetches the following queues itself. */
export function useRadioQueueQuery() {
  const userId = useUserId();
  const mapArea = useMapStore((state) => state.area);
  const point = useUserPosition() ?? mapArea;
  const area = point && roundPoint(point, AREA_DECIMAL_COUNT);
  const query = useQuery({
    queryKey: ["radioQueue", userId, area],
    async queryFn() {
      const { recentTrackIds } = usePlayerStore.getState();
      const { items } = await getRadioQueue({ area, recentTrackIds });
      return { tracks: items, area };
    },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  const { data } = query;
  useEffect(() => {
    if (data) setRadioQueue(data.tracks, data.area);
  }, [data]);
  return query;
}
