import Undo2 from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { useWithdrawClaimMutation } from "../../hooks/useClaims";
import { showToast } from "../../stores/toastStore";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";

export default function WithdrawClaimButton({ claimId }) {
  const withdrawal = useWithdrawClaimMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function withdrawClaim() {
    withdrawal.mutate(claimId, {
      onSuccess: () => showToast("Claim withdrawn"),
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      <Button label="Withdraw claim" variant="secondary" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          icon={Undo2}
          tone="danger"
          title="Withdraw your claim?"
          message="We delete your proof, and you can send a new claim at any time."
          confirmLabel="Withdraw"
          cancelLabel="Keep claim"
          isBusy={withdrawal.isPending}
          onConfirm={withdrawClaim}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
