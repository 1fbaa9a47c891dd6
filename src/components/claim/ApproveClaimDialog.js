import BadgeCheck from "lucide-react-native/icons/badge-check";
import { useApproveClaimMutation } from "../../hooks/useClaims";
import { showToast } from "../../stores/toastStore";
import { formatCount } from "../../utils/numberFormats";
import Dialog from "../ui/Dialog";

export default function ApproveClaimDialog({ claim, onClose }) {
  const approval = useApproveClaimMutation();
  const { claimant, venue, rivalCount } = claim;
  const rivalClause =
    rivalCount > 0 ? ` and rejects ${formatCount(rivalCount, "rival claim")}` : "";

  function approveClaim() {
    approval.mutate(claim.id, {
      onSuccess: () => showToast("Claim approved"),
      onSettled: onClose,
    });
  }

  return (
    <Dialog
      icon={BadgeCheck}
      title="Approve this claim?"
      message={`This makes ${claimant.displayName} the verified owner of ${venue.name}${rivalClause}.`}
      confirmLabel="Approve claim"
      isBusy={approval.isPending}
      onConfirm={approveClaim}
      onCancel={onClose}
    />
  );
}
