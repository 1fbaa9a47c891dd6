import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { getNearestPlace, listNearbyTimeZones, searchPlaces } from "../services/placeApi";
import { formatPlaceName } from "../utils/placeFormats";

const PLACE_QUERY_OPTIONS = { staleTime: 60 * 60_000, meta: { isPublic: true } };

/** Searches towns and postcodes. Places near `origin`, which may be null, rank higher. */
export function usePlaceSearchQuery(query, origin) {
  const params = { query, lat: origin?.lat, lng: origin?.lng };
  return useQuery({
    ...PLACE_QUERY_OPTIONS,
    queryKey: ["places", "search", params],
    queryFn: () => searchPlaces(params),
    enabled: query !== "",
    placeholderData: keepPreviousData,
  });
}

export function useNearestPlaceQuery(point, { isPersisted = false } = {}) {
  return useQuery({
    ...PLACE_QUERY_OPTIONS,
    queryKey: ["places", "nearest", point?.lat, point?.lng],
    queryFn: () => getNearestPlace(point),
    enabled: Boolean(point),
    meta: { isPublic: true, isPersisted },
  });
}

/** @param {import("../stores/mapStore").Area | null} area */
export function useAreaName(area) {
  const { data: nearestPlace } = useNearestPlaceQuery(area, { isPersisted: true });
  if (!area) return "Town or postcode";
  return area.name ?? (nearestPlace ? formatPlaceName(nearestPlace) : "This area");
}

export function useNearbyTimeZonesQuery(point) {
  return useQuery({
    ...PLACE_QUERY_OPTIONS,
    queryKey: ["places", "timeZones", point?.lat, point?.lng],
    queryFn: () => listNearbyTimeZones(point),
    enabled: Boolean(point),
  });
}
