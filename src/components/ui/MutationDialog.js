import { useRef } from "react";
import { isConflict } from "../../lib/ApiError";
import Dialog from "./Dialog";

/** Confirms `mutation.mutate(variables)`. After a failure, it stays open if a retry can succeed. */
export default function MutationDialog({
  mutation,
  variables,
  onSuccess,
  onClose,
  ...dialogProps
}) {
  // `isPending` disables the button one render late, which a double press can precede.
  const isRunningRef = useRef(false);

  function runMutation() {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutation.mutate(variables, {
      onSuccess() {
        onClose();
        onSuccess?.();
      },
      onError(error) {
        isRunningRef.current = false;
        if (isConflict(error)) onClose();
      },
    });
  }

  return (
    <Dialog
      isBusy={mutation.isPending}
      onConfirm={runMutation}
      onCancel={onClose}
      {...dialogProps}
    />
  );
}
