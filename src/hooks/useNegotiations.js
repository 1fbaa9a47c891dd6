import { useMutation } from "@tanstack/react-query";
import queryClient from "../lib/queryClient";
import { OFFLINE_BOOKING_OPTIONS } from "../lib/queryPersistence";
import * as negotiationApi from "../services/negotiationApi";
import { useAuthStore, useUserId } from "../stores/authStore";
import usePagedQuery from "./usePagedQuery";

const getTimelineKey = (userId, applicationId) => [
  "negotiations",
  userId,
  applicationId,
  "timeline",
];

/** The items are ordered newest first. */
export function useTimelineQuery(applicationId) {
  const userId = useUserId();
  return usePagedQuery({
    queryKey: getTimelineKey(userId, applicationId),
    fetchPage: (cursor) => negotiationApi.listTimelineEntries(applicationId, cursor),
    ...OFFLINE_BOOKING_OPTIONS,
  });
}

export function useCreateProposalMutation() {
  return useMutation({
    mutationFn: negotiationApi.createProposal,
    meta: { showsErrorInline: true },
  });
}

/** Adds a message from the socket to its cached timeline, and refetches if entries are missing. */
export async function addMessageToTimeline(message) {
  const { applicationId, sequenceNumber } = message;
  const queryKey = getTimelineKey(useAuthStore.getState().userId, applicationId);
  const timeline = queryClient.getQueryData(queryKey);
  const latestSequenceNumber = timeline?.pages[0].items[0]?.sequenceNumber ?? 0;
  if (sequenceNumber <= latestSequenceNumber) return;

  if (timeline) {
    const [firstPage, ...olderPages] = timeline.pages;
    const entry = { sequenceNumber, message, proposal: null, signature: null };
    const pages = [{ ...firstPage, items: [entry, ...firstPage.items] }, ...olderPages];
    queryClient.setQueryData(queryKey, { ...timeline, pages });
  }
  // A response that is already in flight may predate the message, and would overwrite it.
  if (sequenceNumber > latestSequenceNumber + 1 || queryClient.isFetching({ queryKey })) {
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }
}
