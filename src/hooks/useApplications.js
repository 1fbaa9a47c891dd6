import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { OFFLINE_BOOKING_OPTIONS } from "../lib/queryPersistence";
import * as applicationApi from "../services/applicationApi";
import { useUserId } from "../stores/authStore";
import { showToast } from "../stores/toastStore";
import usePagedQuery from "./usePagedQuery";

/** The prefix of the key of every query of slots, offers and applications. */
export const BOOKINGS_KEY = ["bookings"];

/** @param {{bandId?: string, venueId?: string, unansweredOnly?: boolean}} filters */
export function useApplicationsQuery(filters) {
  const userId = useUserId();
  return usePagedQuery({
    queryKey: [...BOOKINGS_KEY, "applications", userId, filters],
    fetchPage: (cursor) => applicationApi.listApplications({ ...filters, cursor }),
    ...OFFLINE_BOOKING_OPTIONS,
  });
}

/** @param {{sort: import("../lib/apiTypes").ComparisonColumn, descending: boolean}} order */
export function useSlotApplicationsQuery(slotId, order) {
  const userId = useUserId();
  return usePagedQuery({
    queryKey: [...BOOKINGS_KEY, "slotApplications", userId, slotId, order],
    fetchPage: (cursor) => applicationApi.listSlotApplications(slotId, { ...order, cursor }),
    placeholderData: keepPreviousData,
    ...OFFLINE_BOOKING_OPTIONS,
  });
}

export function useApplicationQuery(applicationId) {
  const userId = useUserId();
  return useQuery({
    queryKey: [...BOOKINGS_KEY, "application", userId, applicationId],
    queryFn: () => applicationApi.getApplication(applicationId),
    ...OFFLINE_BOOKING_OPTIONS,
  });
}

/** Returns how many applications need the user's answer, by band or venue id. */
export function useUnansweredCounts() {
  const userId = useUserId();
  const query = useQuery({
    queryKey: [...BOOKINGS_KEY, "unansweredCounts", userId],
    queryFn: applicationApi.getUnansweredCounts,
    enabled: userId !== null,
    ...OFFLINE_BOOKING_OPTIONS,
  });
  return query.data?.counts ?? {};
}

export function useApplyMutation() {
  return useMutation({
    mutationFn: applicationApi.createApplication,
    meta: { showsErrorInline: true, invalidates: [BOOKINGS_KEY] },
  });
}

export function useShortlistMutation() {
  return useMutation({
    mutationFn: applicationApi.setShortlisted,
    meta: { invalidates: [BOOKINGS_KEY] },
  });
}

export function useOpenNegotiationMutation({ onSuccess }) {
  return useMutation({ mutationFn: applicationApi.openNegotiation, onSuccess });
}

export function useRejectApplicationMutation() {
  return useMutation({
    mutationFn: applicationApi.rejectApplication,
    onSuccess: () => showToast("Application rejected"),
  });
}

export function useWithdrawApplicationMutation() {
  return useMutation({
    mutationFn: applicationApi.withdrawApplication,
    onSuccess: () => showToast("Application withdrawn"),
  });
}
