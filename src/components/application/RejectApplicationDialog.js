import CircleX from "lucide-react-native/icons/circle-x";
import { useRejectApplicationMutation } from "../../hooks/useApplications";
import MutationDialog from "../ui/MutationDialog";

export default function RejectApplicationDialog({ application, onClose }) {
  const rejectApplication = useRejectApplicationMutation();
  return (
    <MutationDialog
      icon={CircleX}
      tone="danger"
      title="Reject this application?"
      message={`${application.band.name} will be told, and can't apply for this slot again.`}
      confirmLabel="Reject application"
      cancelLabel="Keep it"
      mutation={rejectApplication}
      variables={application.id}

      onClose={onClose}
    />
  );
}
