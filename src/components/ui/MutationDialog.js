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
  function runMutation() {
    mutation.mutate(variables, {
      onSuccess() {
        onClose();
        onSuccess?.();
      },
      onError(error) {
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
