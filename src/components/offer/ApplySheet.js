import useApiForm from "../../hooks/useApiForm";
import { useApplyMutation } from "../../hooks/useApplications";
import { useAskNotificationPermission } from "../../hooks/useNotificationPermission";
import { useSlotQuery } from "../../hooks/useSlots";
import { showToast } from "../../stores/toastStore";
import { formatNotice } from "../../utils/agreementText";
import { formatLocal, formatLocalDateTime } from "../../utils/dateFormats";
import { formatFee } from "../../utils/numberFormats";
import { formatFeeInput, parseFee } from "../../validation/fee";
import FeeField from "../form/FeeField";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";
import Notice from "../ui/Notice";
import SameDayNotice from "./SameDayNotice";

function getTerms({ startsAtLocal, durationMinutes, feeOffered, cancelNoticeDays }) {
  return { startsAtLocal, durationMinutes, feeOffered, cancelNoticeDays };
}

function describeTerms(slot) {
  return [
    formatLocalDateTime(slot.startsAtLocal),
    `${slot.durationMinutes} minutes`,
    formatFee(slot.feeOffered, slot.currency),
    formatNotice(slot.cancelNoticeDays),
  ].join(" · ");
}

/** The venue can edit a slot after the offer has loaded, so the sheet reads the slot again. */
export default function ApplySheet({ offer, band, onClose }) {
  const slotQuery = useSlotQuery(offer.slot.id);
  const slot = (slotQuery.isFetchedAfterMount && slotQuery.data) || offer.slot;
  const hasChanged = describeTerms(slot) !== describeTerms(offer.slot);
  const apply = useApplyMutation();
  const askNotificationPermission = useAskNotificationPermission();
  const form = useApiForm({
    defaultValues: { askingFee: formatFeeInput(slot.feeOffered), note: "" },
    onSubmit: ({ askingFee, note }) =>
      apply.mutateAsync({
        slotId: slot.id,
        bandId: band.id,
        askingFee: parseFee(askingFee),
        note,
        expectedTerms: getTerms(slot),
      }),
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
      {hasChanged && (
        <Notice tone="warning" title="The offer has changed" message={describeTerms(slot)} />
      )}
      {!hasChanged && offer.sameDayGig && <SameDayNotice gig={offer.sameDayGig} />}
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
