import useApiForm from "../../hooks/useApiForm";
import { useApplyMutation } from "../../hooks/useApplications";
import { useAskNotificationPermission } from "../../hooks/useNotificationPermission";
import { showToast } from "../../stores/toastStore";
import { formatLocal } from "../../utils/dateFormats";
import { formatFee } from "../../utils/numberFormats";
import { formatFeeInput, parseFee } from "../../validation/fee";
import FeeField from "../form/FeeField";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";
import SameDayNotice from "./SameDayNotice";

export default function ApplySheet({ offer, band, onClose }) {
  const { slot, sameDayGig } = offer;
  const apply = useApplyMutation();
  const askNotificationPermission = useAskNotificationPermission();
  const form = useApiForm({
    defaultValues: { askingFee: formatFeeInput(slot.feeOffered), note: "" },
    onSubmit: ({ askingFee, note }) =>
      apply.mutateAsync({ slotId: slot.id, bandId: band.id, askingFee: parseFee(askingFee), note }),
    onSuccess({ askingFee, currency }) {
      onClose();
      showToast(`Application sent, asking ${formatFee(askingFee, currency)}.`);
      askNotificationPermission();
    },
  });

  return (
    <FormSheet
      form={form}
      title={`Apply for ${formatLocal(slot.startsAtLocal, "shortDate")}`}
      subtitle={`${formatLocal(slot.startsAtLocal, "time")} at ${slot.venue.name} · as ${band.name}`}
      submitLabel="Send application"
      onClose={onClose}
    >
      {sameDayGig && <SameDayNotice gig={sameDayGig} />}
      <FeeField
        control={form.control}
        name="askingFee"
        label="Asking fee"
        hint={`They offer ${formatFee(slot.feeOffered, slot.currency)}. Nothing is booked until you both sign.`}
        currency={slot.currency}
      />
      <TextField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="Your set, your crowd, anything you need"
        multiline
      />
    </FormSheet>
  );
}
