import useApiForm from "../../hooks/useApiForm";
import { useRejectClaimMutation } from "../../hooks/useClaims";
import { showToast } from "../../stores/toastStore";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";
import Chip from "../ui/Chip";
import ChipGroup from "../ui/ChipGroup";

const COMMON_REASONS = {
  Unreadable: "We couldn't read the proof. Please send a clearer copy.",
  "Wrong venue": "The proof doesn't show this venue's name or address.",
  "No name": "The proof doesn't show your name.",
  Expired: "The proof is out of date. Please send a current one.",
};

export default function RejectClaimSheet({ claim, onClose }) {
  const rejectClaim = useRejectClaimMutation();
  const form = useApiForm({
    defaultValues: { reason: "" },
    onSubmit: ({ reason }) => rejectClaim.mutateAsync({ claimId: claim.id, reason }),
    onSuccess() {
      showToast("Claim rejected");
      onClose();
    },
  });

  function appendReason(sentence) {
    const reason = form.getValues("reason");
    if (reason.includes(sentence)) return;
    form.setValue("reason", `${reason} ${sentence}`.trim(), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormSheet
      form={form}
      title="Reject this claim"
      subtitle={claim.venue.name}
      submitLabel="Reject claim"
      submitVariant="danger"
      onClose={onClose}
    >
      <ChipGroup>
        {Object.entries(COMMON_REASONS).map(([label, sentence]) => (
          <Chip
            key={label}
            role="button"
            aria-checked={undefined}
            label={label}
            onPress={() => appendReason(sentence)}
          />
        ))}
      </ChipGroup>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint={`${claim.claimant.displayName} sees this, and can send new proof.`}
        rules={{ required: "Tell the claimant what to fix." }}
        placeholder="Pick a reason above, or write your own"
        multiline
      />
    </FormSheet>
  );
}
