import Undo2 from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { useWithdrawClaimMutation } from "../../hooks/useClaims";
import Button from "../ui/Button";
import MutationDialog from "../ui/MutationDialog";

export default function WithdrawClaimButton({ claimId }) {
  const withdrawClaim = useWithdrawClaimMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button label="Withdraw claim" variant="secondary" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <MutationDialog
          icon={Undo2}
          tone="danger"
          title="Withdraw your claim?"
          message="We delete your proof, and you can send a new claim at any time."
          confirmLabel="Withdraw"
          cancelLabel="Keep it"
          mutation={withdrawClaim}
          variables={claimId}

          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
