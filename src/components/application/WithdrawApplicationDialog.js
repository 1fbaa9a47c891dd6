import Undo2 from "lucide-react-native/icons/undo-2";
import { useWithdrawApplicationMutation } from "../../hooks/useApplications";
import Dialog from "../ui/Dialog";

export default function WithdrawApplicationDialog({ application, onClose }) {
  const withdrawApplication = useWithdrawApplicationMutation();
  return (
    <Dialog
      icon={Undo2}
      tone="danger"
      title="Withdraw your application?"
      message={`${application.slot.venue.name} will be told, and you can't apply for this slot again.`}
      confirmLabel="Withdraw application"
      cancelLabel="Keep it"
      isBusy={withdrawApplication.isPending}
      onConfirm={() => withdrawApplication.mutate(application.id, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
