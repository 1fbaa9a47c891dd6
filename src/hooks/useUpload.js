import { useMutation } from "@tanstack/react-query";
import { isCancel } from "axios";
import { useCallback, useRef, useState } from "react";

/**
 * Runs `sendUpload(input, {onProgress, signal})`. `startUpload` resolves with the response, or with
 * null after `cancelUpload`. `progress` is a fraction, or null while idle.
 */
export default function useUpload(sendUpload) {
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef(null);

  async function runUpload(input) {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(0);
    try {
      return await sendUpload(input, { onProgress: setProgress, signal });
    } catch (error) {
      if (isCancel(error)) return null;
      throw error;
    }
  }

  const cancelUpload = useCallback(() => abortControllerRef.current?.abort(), []);
  const mutation = useMutation({ mutationFn: runUpload, meta: { showsErrorInline: true } });
  return {
    progress: mutation.isPending ? progress : null,
    startUpload: mutation.mutateAsync,
    cancelUpload,
  };
}
