import { useMutation, useQuery } from "@tanstack/react-query";
import * as agreementApi from "../services/agreementApi";
import usePagedQuery from "./usePagedQuery";

export function useAgreementsQuery({ bandId, venueId }) {
  return usePagedQuery({
    queryKey: ["agreements", "list", { bandId, venueId }],
    fetchPage: (cursor) => agreementApi.listAgreements({ bandId, venueId, cursor }),
  });
}

export function useAgreementQuery(agreementId) {
  return useQuery({
    queryKey: ["agreements", "detail", agreementId],
    queryFn: () => agreementApi.getAgreement(agreementId),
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
