import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { useAdapters } from "../adapters/AdapterContext";
import * as claimApi from "../services/claimApi";
import { showToast } from "../stores/toastStore";
import usePagedQuery from "./usePagedQuery";
import useUpload from "./useUpload";

/** The upload is cancelled when the caller unmounts, so that a discarded form sends no claim. */
export function useClaimUpload(venueId) {
  const upload = useUpload((file, options) => claimApi.submitClaim(venueId, file, options));
  const { cancelUpload } = upload;
  useEffect(() => cancelUpload, [cancelUpload]);
  return upload;
}

export function useWithdrawClaimMutation() {
  return useMutation({
    mutationFn: claimApi.withdrawClaim,
    onSuccess: () => showToast("Claim withdrawn"),
  });
}

export function useModerationClaimsQuery(state) {
  return usePagedQuery({
    queryKey: ["moderationClaims", state],
    fetchPage: (cursor) => claimApi.listClaims({ state, cursor }),
  });
}

export function useApproveClaimMutation() {
  return useMutation({
    mutationFn: claimApi.approveClaim,
    onSuccess: () => showToast("Claim approved"),
  });
}

export function useRejectClaimMutation() {
  return useMutation({
    mutationFn: claimApi.rejectClaim,
    meta: { showsErrorInline: true },
  });
}

/** Opens a claim's proof in the phone's viewer. The download is deleted when the caller unmounts. */
export function useOpenProofMutation() {
  const { documentViewer } = useAdapters();
  const hasDownloadRef = useRef(false);

  useEffect(() => {
    return () => {
      if (hasDownloadRef.current) documentViewer.deleteDownloads();
    };
  }, [documentViewer]);

  return useMutation({
    onMutate() {
      hasDownloadRef.current = true;
    },
    mutationFn: (claim) =>
      documentViewer.openDocument({
        ...claimApi.getProofSource(claim.proofUrl),
        mimeType: claim.proofMediaType,
        title: "Proof",
      }),
    meta: { invalidates: [] },
  });
}
