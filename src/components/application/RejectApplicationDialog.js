import CircleX from "lucide-react-native/icons/circle-x";
import { useRejectApplicationMutation } from "../../hooks/useApplications";
import Dialog from "../ui/Dialog";

export default function RejectApplicationDialog({ application, onClose }) {
  const rejectApplication = useRejectApplicationMutation();
  return (
    <Dialog
      icon={CircleX}
      tone="danger"
      title="Reject this application?"
      message={`${application.band.name} will be told, and can't apply for this slot again.`}
      confirmLabel="Reject application"
      cancelLabel="Keep it"
      isBusy={rejectApplication.isPending}
      onConfirm={() => rejectApplication.mutate(application.id, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
