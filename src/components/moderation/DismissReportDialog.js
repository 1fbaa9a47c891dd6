import FlagOff from "lucide-react-native/icons/flag-off";
import { useDismissReportMutation } from "../../hooks/useReports";
import { showToast } from "../../stores/toastStore";
import Dialog from "../ui/Dialog";

export default function DismissReportDialog({ report, onClose }) {
  const dismissal = useDismissReportMutation();
  const callbacks = { onSuccess: () => showToast("Report dismissed"), onSettled: onClose };
  return (
    <Dialog
      icon={FlagOff}
      tone="info"
      title="Dismiss this report?"
      message={`The ${report.targetType} stays as it is, and nobody is notified.`}
      confirmLabel="Dismiss report"
      isBusy={dismissal.isPending}
      onConfirm={() => dismissal.mutate(report.id, callbacks)}
      onCancel={onClose}
    />
  );
}
