import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useCancelAgreementMutation } from "../../hooks/useAgreements";
import useApiForm from "../../hooks/useApiForm";
import useCurrentTime from "../../hooks/useCurrentTime";
import { showToast } from "../../stores/toastStore";
import { getOtherPartyName, isPastCancelDeadline } from "../../utils/agreementText";
import { formatRecordTime } from "../../utils/dateFormats";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";
import Notice from "../ui/Notice";
import Text from "../ui/Text";

export default function CancelAgreementSheet({ agreement, onClose }) {
  const cancelAgreement = useCancelAgreementMutation();
  const form = useApiForm({
    defaultValues: { reason: "" },
    onSubmit: ({ reason }) => cancelAgreement.mutateAsync({ agreementId: agreement.id, reason }),
    onSuccess() {
      showToast("Gig cancelled");
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title="Cancel this gig?"
      submitLabel="Cancel the gig"
      submitVariant="danger"
      onClose={onClose}
    >
      <DeadlineNotice agreement={agreement} />
      <Text>{describeConsequence(agreement)} This can’t be undone.</Text>
      <TextField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        hint="Only the two of you see it."
        placeholder="Tell them what happened"
        multiline
      />
    </FormSheet>
  );
}

function describeConsequence(agreement) {
  const otherPartyName = getOtherPartyName(agreement);
  if (!agreement.gigId) return `Your booking with ${otherPartyName} ends.`;
  const recipients = agreement.isNoticeWaived ? "everyone" : `${otherPartyName} and everyone`;
  return `The gig leaves the map, and we tell ${recipients} who planned to go.`;
}

function DeadlineNotice({ agreement }) {
  // The deadline can pass while the sheet is open.
  const nowMs = useCurrentTime(1000);
  const deadline = formatRecordTime(agreement.cancelDeadlineLocal);

  if (agreement.isNoticeWaived) {
    const cause = agreement.gigId
      ? `${getOtherPartyName(agreement)} is no longer available`
      : "A moderator took this gig down";
    return (
      <Notice
        tone="success"
        icon={ShieldCheck}
        title="You don’t need to give notice"
        message={`${cause}, so cancelling leaves no mark.`}
      />
    );
  }
  if (isPastCancelDeadline(agreement, nowMs)) {
    return (
      <Notice
        tone="warning"
        icon={ShieldAlert}
        title="This is a late cancellation"
        message={`The deadline was ${deadline}. It will show on the public profile of ${agreement[agreement.viewerParty].name}.`}
      />
    );
  }
  return (
    <Notice
      tone="success"
      icon={ShieldCheck}
      title="You're giving the agreed notice"
      message={`Cancelling by ${deadline}, venue time, leaves no mark.`}
    />
  );
}
