import { useMutation, useQuery } from "@tanstack/react-query";
import queryClient from "../lib/queryClient";
import * as checkInApi from "../services/checkInApi";
import { useUserId } from "../stores/authStore";
import { useIsOffline } from "../stores/connectivityStore";
import { usePositionStore } from "../stores/positionStore";
import { getCheckInStatus, getPositionStatus } from "../utils/checkInStatus";
import useCurrentTime from "./useCurrentTime";
import useLocateUser from "./useLocateUser";
import usePagedQuery from "./usePagedQuery";
import useRequireAccount from "./useRequireAccount";

export function useProgressQuery() {
  const userId = useUserId();
  return useQuery({
    queryKey: ["progress", userId],
    queryFn: checkInApi.getProgress,
    gcTime: Infinity,
    meta: { isPersisted: true },
  });
}

export function useCheckInHistoryQuery() {
  const userId = useUserId();
  return usePagedQuery({
    queryKey: ["checkInHistory", userId],
    fetchPage: checkInApi.listCheckIns,
  });
}

/** `result` holds a successful check-in's CheckInResult until `dismissResult` is called. */
export function useCheckIn(gig) {
  const userId = useUserId();
  const nowMs = useCurrentTime();
  const isOffline = useIsOffline();
  const requireAccount = useRequireAccount();
  const locateUser = useLocateUser();
  const { isPermissionGranted, position } = usePositionStore();

  const queryKey = ["checkIn", userId, gig.id];
  const { data: savedCheckIn } = useQuery({
    queryKey,
    queryFn: () => checkInApi.findCheckIn(gig.id),
    enabled: userId !== null && nowMs >= Date.parse(gig.checkIn?.opensAt),
  });

  const mutation = useMutation({
    async mutationFn() {
      const fix = await locateUser({ isPrecise: true });
      const fixStatus = getPositionStatus(gig, fix);
      if (fixStatus.code === "imprecise") throw new Error(fixStatus.message);
      return checkInApi.createCheckIn({ gigId: gig.id, lat: fix.lat, lng: fix.lng });
    },
    onSuccess: (result) => queryClient.setQueryData(queryKey, result),
    onError() {
      // The check-in may exist: its response was lost, or another device made it.
      queryClient.invalidateQueries({ queryKey });
    },
  });

  const isCheckedIn = Boolean(savedCheckIn);
  return {
    status: getCheckInStatus({ gig, nowMs, isCheckedIn, isOffline, isPermissionGranted, position }),
    isSubmitting: mutation.isPending,
    submitCheckIn: () => requireAccount(mutation.mutate),
    result: mutation.data,
    dismissResult: mutation.reset,
  };
}
