import apiClient from "../lib/apiClient";
import encodePath from "../lib/encodePath";

/** @import { MatchCount, PageSlotDetail, SlotCreate, SlotDetail, SlotUpdate } from "../lib/apiTypes" */

/** @returns {Promise<PageSlotDetail>} */
export function listSlots(venueId, { period, cursor }) {
  return apiClient.get(encodePath`/venues/${venueId}/slots`, { params: { period, cursor } });
}

/** @returns {Promise<SlotDetail>} */
export function getSlot(slotId) {
  return apiClient.get(encodePath`/slots/${slotId}`);
}

/** @returns {Promise<MatchCount>} */
export function countMatchingBands(venueId, styleIds) {
  return apiClient.get(encodePath`/venues/${venueId}/match-count`, { params: { style: styleIds } });
}

/**
 * @param {SlotCreate} slot
 * @returns {Promise<SlotDetail>} The first slot of the series.
 */
export function publishSlot(slot) {
  return apiClient.post("/slots", slot);
}

/**
 * @param {SlotUpdate} update
 * @returns {Promise<SlotDetail>}
 */
export function updateSlot(slotId, update) {
  return apiClient.patch(encodePath`/slots/${slotId}`, update);
}

/** @returns {Promise<SlotDetail>} */
export function withdrawSlot(slotId) {
  return apiClient.post(encodePath`/slots/${slotId}/withdraw`);
}

/** @returns {Promise<SlotDetail>} The published copy. */
export function reopenSlot(slotId) {
  return apiClient.post(encodePath`/slots/${slotId}/reopen`);
}
