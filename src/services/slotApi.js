import apiClient from "../lib/apiClient";

/** @import { MatchCount, PageSlotDetail, SlotCreate, SlotDetail, SlotUpdate } from "../lib/apiTypes" */

export const getSlotPath = (slotId) => `/slots/${encodeURIComponent(slotId)}`;

/** @returns {Promise<PageSlotDetail>} */
export function listSlots(venueId, { period, cursor }) {
  return apiClient.get(`/venues/${venueId}/slots`, { params: { period, cursor } });
}

/** @returns {Promise<SlotDetail>} */
export function getSlot(slotId) {
  return apiClient.get(getSlotPath(slotId));
}

/** @returns {Promise<MatchCount>} */
export function countMatchingBands(venueId, styleIds) {
  return apiClient.get(`/venues/${venueId}/match-count`, { params: { style: styleIds } });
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
  return apiClient.patch(getSlotPath(slotId), update);
}

/** @returns {Promise<SlotDetail>} */
export function withdrawSlot(slotId) {
  return apiClient.post(`${getSlotPath(slotId)}/withdraw`);
}

/** @returns {Promise<SlotDetail>} The published copy. */
export function reopenSlot(slotId) {
  return apiClient.post(`${getSlotPath(slotId)}/reopen`);
}
