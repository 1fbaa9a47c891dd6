import { useController } from "react-hook-form";
import { REPORT_REASONS } from "../../constants/reportReasons";
import useApiForm from "../../hooks/useApiForm";
import { useSubmitReportMutation } from "../../hooks/useReports";
import { showToast } from "../../stores/toastStore";
import FieldFrame from "../form/FieldFrame";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";
import NoteQuote from "../ui/NoteQuote";
import RadioChips from "../ui/RadioChips";

function validateNote(note, { reason }) {
  return reason !== "other" || note.trim() !== "" || "Tell us what's wrong.";
}

/** @param {{targetType: import("../../lib/apiTypes").ReportTargetType, target: {id: string, name: string}}} props */
export default function ReportSheet({ targetType, target, onClose, onSent = onClose }) {
  const submitReport = useSubmitReportMutation();
  const form = useApiForm({
    defaultValues: { reason: "", note: "" },
    onSubmit: (values) => submitReport.mutateAsync({ ...values, targetType, targetId: target.id }),
    onSuccess() {
      showToast("Report sent. A moderator will look at it.");
      onSent();
    },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: "reason",
    rules: { required: "Choose a reason.", deps: "note" },
  });

  return (
    <FormSheet
      form={form}
      title={`Report this ${targetType}`}
      subtitle="We don't say who sent a report."
      submitLabel="Send report"
      onClose={onClose}
    >
      <NoteQuote note={target.name} numberOfLines={3} />
      <FieldFrame label="What's wrong?" error={fieldState.error?.message}>
        <RadioChips options={REPORT_REASONS} value={field.value} onChange={field.onChange} />
      </FieldFrame>
      <TextField
        control={form.control}
        name="note"
        label="Details"
        placeholder="Anything that helps a moderator decide"
        rules={{ validate: validateNote }}
        multiline
      />
    </FormSheet>
  );
}
