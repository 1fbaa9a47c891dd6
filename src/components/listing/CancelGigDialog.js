import CalendarX from "lucide-react-native/icons/calendar-x";
import { useCancelGigMutation } from "../../hooks/useListings";
import { formatLocal } from "../../utils/dateFormats";
import MutationDialog from "../ui/MutationDialog";

const TEXTS_BY_ACTION = {
  cancel: {
    title: "Cancel this gig?",
    recipients: "everyone who planned to go",
    confirmLabel: "Cancel the gig",
  },
  remove: {
    title: "Remove this gig?",
    recipients: "the band and everyone who planned to go",
    confirmLabel: "Remove the gig",
  },
};

export default function CancelGigDialog({ gig, action, onClose }) {
  const cancelGig = useCancelGigMutation(action);
  const { title, recipients, confirmLabel } = TEXTS_BY_ACTION[action];
  const date = formatLocal(gig.startsAtLocal, "shortDate");

  return (
    <MutationDialog
      icon={CalendarX}
      tone="danger"
      title={title}
      message={`${gig.bandName} on ${date} comes off the map, and we tell ${recipients}.`}
      confirmLabel={confirmLabel}
      cancelLabel="Keep it"
      mutation={cancelGig}
      variables={gig.id}
      onClose={onClose}
    />
  );
}
