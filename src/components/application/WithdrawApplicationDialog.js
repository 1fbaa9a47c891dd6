import Undo2 from "lucide-react-native/icons/undo-2";
import { useWithdrawApplicationMutation } from "../../hooks/useApplications";
import MutationDialog from "../ui/MutationDialog";

export default function WithdrawApplicationDialog({ application, onClose }) {
  const withdrawApplication = useWithdrawApplicationMutation();
  return (
    <MutationDialog
      icon={Undo2}
      tone="danger"
      title="Withdraw your application?"
      message={`${application.slot.venue.name} will be told, and you can't apply for this slot again.`}
      confirmLabel="Withdraw application"
      cancelLabel="Keep it"
      mutation={withdrawApplication}
      variables={application.id}

      onClose={onClose}
    />
  );
}
