import CalendarX from "lucide-react-native/icons/calendar-x";
import { useCancelGigMutation } from "../../hooks/useListings";
import { showToast } from "../../stores/toastStore";
import { formatLocal } from "../../utils/dateFormats";
import Dialog from "../ui/Dialog";

const TEXTS_BY_ACTION = {
  cancel: {
    title: "Cancel this gig?",
    recipients: "everyone who planned it",
    confirmLabel: "Yes, cancel it",
    result: "Gig cancelled",
  },
  remove: {
    title: "Remove this gig?",
    recipients: "the band and everyone who planned it",
    confirmLabel: "Yes, remove it",
    result: "Gig removed",
  },
};

export default function CancelGigDialog({ gig, action, onClose }) {
  const cancellation = useCancelGigMutation(action);
  const { title, recipients, confirmLabel, result } = TEXTS_BY_ACTION[action];
  const date = formatLocal(gig.startsAtLocal, "shortDate");

  function cancelGig() {
    cancellation.mutate(gig.id, {
      onSuccess() {
        showToast(result);
        onClose();
      },
    });
  }

  return (
    <Dialog
      icon={CalendarX}
      tone="danger"
      title={title}
      message={`${gig.bandName} on ${date} comes off the map, and we tell ${recipients}.`}
      confirmLabel={confirmLabel}
      cancelLabel="Keep gig"
      isBusy={cancellation.isPending}
      onConfirm={cancelGig}
      onCancel={onClose}
    />
  );
}
