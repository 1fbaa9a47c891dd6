import useApiForm from "../../hooks/useApiForm";
import { useCreateProposalMutation } from "../../hooks/useNegotiations";
import { showToast } from "../../stores/toastStore";
import { joinLocalDateTime, splitLocalDateTime } from "../../utils/localDates";
import { formatFeeInput, parseFee } from "../../validation/fee";
import CancelNoticeField from "../form/CancelNoticeField";
import DateTimeFields from "../form/DateTimeFields";
import FeeField from "../form/FeeField";
import FormSheet from "../form/FormSheet";

export default function CounterSheet({ agreement, proposal, onClose }) {
  const createProposal = useCreateProposalMutation();
  const form = useApiForm({
    defaultValues: {
      ...splitLocalDateTime(proposal.dateLocal),
      fee: formatFeeInput(proposal.fee),
      cancelNoticeDays: String(proposal.cancelNoticeDays),
    },
    inputNamesByField: { dateLocal: "date" },
    onSubmit: (values) =>
      createProposal.mutateAsync({
        applicationId: agreement.applicationId,
        dateLocal: joinLocalDateTime(values.date, values.time),
        fee: parseFee(values.fee),
        cancelNoticeDays: Number(values.cancelNoticeDays),
      }),
    onSuccess() {
      showToast("Proposal sent. It needs both signatures.");
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title="Counter-proposal"
      subtitle="New terms clear both signatures."
      submitLabel="Send proposal"
      onClose={onClose}
    >
      <FeeField control={form.control} name="fee" label="Fee" currency={proposal.currency} />
      <DateTimeFields
        control={form.control}
        dateProps={{ name: "date", label: "Date" }}
        timeProps={{ name: "time", label: "Venue time" }}
      />
      <CancelNoticeField control={form.control} />
    </FormSheet>
  );
}
