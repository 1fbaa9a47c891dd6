import UserCheck from "lucide-react-native/icons/user-check";
import { useLiftSuspensionMutation } from "../../hooks/useReports";
import { showToast } from "../../stores/toastStore";
import Dialog from "../ui/Dialog";

export default function LiftSuspensionDialog({ user, onClose }) {
  const lifting = useLiftSuspensionMutation();
  const callbacks = { onSuccess: () => showToast("Suspension lifted"), onSettled: onClose };
  return (
    <Dialog
      icon={UserCheck}
      title="Lift this suspension?"
      message={`${user.displayName} can sign in again, but what was withdrawn stays withdrawn.`}
      confirmLabel="Lift suspension"
      isBusy={lifting.isPending}
      onConfirm={() => lifting.mutate(user.id, callbacks)}
      onCancel={onClose}
    />
  );
}
