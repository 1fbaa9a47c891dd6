import BadgeCheck from "lucide-react-native/icons/badge-check";
import { useApproveClaimMutation } from "../../hooks/useClaims";
import { formatCount } from "../../utils/numberFormats";
import MutationDialog from "../ui/MutationDialog";

export default function ApproveClaimDialog({ claim, onClose }) {
  const approveClaim = useApproveClaimMutation();
  const { claimant, venue, rivalCount } = claim;
  const rivalClause =
    rivalCount > 0 ? ` and rejects ${formatCount(rivalCount, "rival claim")}` : "";

  return (
    <MutationDialog
      icon={BadgeCheck}
      title="Approve this claim?"
      message={`This makes ${claimant.displayName} the verified owner of ${venue.name}${rivalClause}.`}
      confirmLabel="Approve claim"
      mutation={approveClaim}
      variables={claim.id}

      onClose={onClose}
    />
  );
}
