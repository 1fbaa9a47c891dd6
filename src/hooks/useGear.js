import { useQuery } from "@tanstack/react-query";
import { getGearCatalogue } from "../services/gearApi";

export function useGearCatalogueQuery() {
  return useQuery({
    queryKey: ["gearCatalogue"],
    queryFn: getGearCatalogue,
    staleTime: "static",
    meta: { isPublic: true },
  });
}
