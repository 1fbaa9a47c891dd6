import { useMutation } from "@tanstack/react-query";
import refetchAfterConflict from "../lib/refetchAfterConflict";
import * as reportApi from "../services/reportApi";
import usePagedQuery from "./usePagedQuery";

export function useSubmitReportMutation() {
  return useMutation({
    mutationFn: reportApi.submitReport,
    meta: { showsErrorInline: true, invalidates: [["moderationReports"]] },
  });
}

export function useModerationReportsQuery(state) {
  return usePagedQuery({
    queryKey: ["moderationReports", state],
    fetchPage: (cursor) => reportApi.listReports({ state, cursor }),
  });
}

export function useDismissReportMutation() {
  return useMutation({ mutationFn: reportApi.dismissReport, onError: refetchAfterConflict });
}

export function useUpholdReportMutation() {
  return useMutation({
    mutationFn: reportApi.upholdReport,
    onError: refetchAfterConflict,
    meta: { showsErrorInline: true },
  });
}

export function useSuspensionsQuery() {
  return usePagedQuery({ queryKey: ["suspensions"], fetchPage: reportApi.listSuspensions });
}

export function useLiftSuspensionMutation() {
  return useMutation({ mutationFn: reportApi.liftSuspension, onError: refetchAfterConflict });
}
