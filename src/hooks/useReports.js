import { useMutation } from "@tanstack/react-query";
import * as reportApi from "../services/reportApi";
import { showToast } from "../stores/toastStore";
import usePagedQuery from "./usePagedQuery";

const REPORTS_KEY = ["moderationReports"];

export function useSubmitReportMutation() {
  return useMutation({
    mutationFn: reportApi.submitReport,
    meta: { showsErrorInline: true, invalidates: [REPORTS_KEY] },
  });
}

export function useModerationReportsQuery(state) {
  return usePagedQuery({
    queryKey: [...REPORTS_KEY, state],
    fetchPage: (cursor) => reportApi.listReports({ state, cursor }),
  });
}

export function useDismissReportMutation() {
  return useMutation({
    mutationFn: reportApi.dismissReport,
    onSuccess: () => showToast("Report dismissed"),
  });
}

export function useUpholdReportMutation() {
  return useMutation({
    mutationFn: reportApi.upholdReport,
    meta: { showsErrorInline: true },
  });
}

export function useSuspensionsQuery() {
  return usePagedQuery({ queryKey: ["suspensions"], fetchPage: reportApi.listSuspensions });
}

export function useLiftSuspensionMutation() {
  return useMutation({
    mutationFn: reportApi.liftSuspension,
    onSuccess: () => showToast("Suspension lifted"),
  });
}
