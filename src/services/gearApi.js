import apiClient from "../lib/apiClient";

/** @import { GearCatalogue, PageGearEntryResponse } from "../lib/apiTypes" */

/** @returns {Promise<GearCatalogue>} */
export function getGearCatalogue() {
  return apiClient.get("/gear");
}

/**
 * @param {string[]} texts Single entries or pasted lists.
 * @returns {Promise<PageGearEntryResponse>}
 */
export function parseGearList(texts) {
  return apiClient.post("/gear/parse", { gear: texts });
}
