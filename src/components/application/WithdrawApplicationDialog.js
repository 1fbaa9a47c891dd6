import Undo2 from "lucide-react-native/icons/undo-2";
import { useWithdrawApplicationMutation } from "../../hooks/useApplications";
import MutationDialog from "../ui/MutationDialog";

export default function WithdrawApplicationDialog({ application, onClose }) {
  const withdrawApplication = useWithdrawApplicationMutation();
  const consequence = application.agreement
    ? "This ends the negotiation, and you can't apply for this date again."
    : "You can apply again from Offers until applications close.";
  return (
    <MutationDialog
      icon={Undo2}
      tone="danger"
      title="Withdraw your application?"
      message={`${application.slot.venue.name} will be told. ${consequence}`}
      confirmLabel="Withdraw application"
      cancelLabel="Keep it"
      mutation={withdrawApplication}
      variables={application.id}
      onClose={onClose}
    />
  );
}
