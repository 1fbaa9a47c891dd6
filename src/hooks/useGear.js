import { useMutation, useQuery } from "@tanstack/react-query";
import { getGearCatalogue, parseGearList } from "../services/gearApi";

export function useGearCatalogueQuery() {
  return useQuery({
    queryKey: ["gearCatalogue"],
    queryFn: getGearCatalogue,
    staleTime: "static",
    meta: { isPublic: true },
  });
}

export function useParseGearMutation({ showsErrorInline = false } = {}) {
  return useMutation({ mutationFn: parseGearList, meta: { showsErrorInline, invalidates: [] } });
}
