import { useMutation, useQuery } from "@tanstack/react-query";
import { OFFLINE_BOOKING_OPTIONS } from "../lib/queryPersistence";
import * as agreementApi from "../services/agreementApi";
import { useUserId } from "../stores/authStore";
import usePagedQuery from "./usePagedQuery";

export function useAgreementsQuery({ bandId, venueId }) {
  const userId = useUserId();
  return usePagedQuery({
    queryKey: ["agreements", "list", userId, { bandId, venueId }],
    fetchPage: (cursor) => agreementApi.listAgreements({ bandId, venueId, cursor }),
    ...OFFLINE_BOOKING_OPTIONS,
  });
}

export function useAgreementQuery(agreementId) {
  const userId = useUserId();
  return useQuery({
    queryKey: ["agreements", "detail", userId, agreementId],
    queryFn: () => agreementApi.getAgreement(agreementId),
    ...OFFLINE_BOOKING_OPTIONS,
  });
}

export function useSignAgreementMutation() {
  return useMutation({
    mutationFn: agreementApi.signAgreement,
    meta: { showsErrorInline: true },
  });
}

export function useCancelAgreementMutation() {
  return useMutation({
    mutationFn: agreementApi.cancelAgreement,
    meta: { showsErrorInline: true },
  });
}
