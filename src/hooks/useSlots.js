import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import { OFFLINE_BOOKING_OPTIONS } from "../lib/queryPersistence";
import * as slotApi from "../services/slotApi";
import { useUserId } from "../stores/authStore";
import { showToast } from "../stores/toastStore";
import { BOOKINGS_KEY } from "./useApplications";
import usePagedQuery from "./usePagedQuery";

/** @param {"upcoming" | "past"} period */
export function useSlotsQuery(venueId, period) {
  const userId = useUserId();
  return usePagedQuery({
    queryKey: [...BOOKINGS_KEY, "slots", userId, venueId, period],
    fetchPage: (cursor) => slotApi.listSlots(venueId, { period, cursor }),
    ...OFFLINE_BOOKING_OPTIONS,
  });
}

/** The query is disabled without a `slotId`. */
export function useSlotQuery(slotId) {
  const userId = useUserId();
  return useQuery({
    queryKey: [...BOOKINGS_KEY, "slot", userId, slotId],
    queryFn: () => slotApi.getSlot(slotId),
    enabled: Boolean(slotId),
    ...OFFLINE_BOOKING_OPTIONS,
  });
}

export function useMatchCountQuery(venueId, styleIds) {
  return useQuery({
    queryKey: [...BOOKINGS_KEY, "matchCount", venueId, styleIds],
    queryFn: () => slotApi.countMatchingBands(venueId, styleIds),
    placeholderData: keepPreviousData,
  });
}

/** A retry with the same content repeats its request id, so the server publishes it only once. */
export function usePublishSlotMutation() {
  const requestIdsByContent = useRef({});

  function publishSlot(slot) {
    const content = JSON.stringify(slot);
    requestIdsByContent.current[content] ??= randomUUID();
    return slotApi.publishSlot({ ...slot, clientRequestId: requestIdsByContent.current[content] });
  }

  return useMutation({ mutationFn: publishSlot, meta: { showsErrorInline: true } });
}

export function useUpdateSlotMutation(slotId) {
  return useMutation({
    mutationFn: (update) => slotApi.updateSlot(slotId, update),
    meta: { showsErrorInline: true },
  });
}

export function useWithdrawSlotMutation() {
  return useMutation({
    mutationFn: slotApi.withdrawSlot,
    onSuccess: () => showToast("Slot withdrawn"),
  });
}

export function useReopenSlotMutation() {
  return useMutation({
    mutationFn: slotApi.reopenSlot,
    onSuccess: () => showToast("The date is open for applications again."),
  });
}
