import FlagOff from "lucide-react-native/icons/flag-off";
import { useDismissReportMutation } from "../../hooks/useReports";
import MutationDialog from "../ui/MutationDialog";

export default function DismissReportDialog({ report, onClose }) {
  const dismissReport = useDismissReportMutation();
  return (
    <MutationDialog
      icon={FlagOff}
      tone="info"
      title="Dismiss this report?"
      message={`The ${report.targetType} stays as it is, and nobody is notified.`}
      confirmLabel="Dismiss report"
      mutation={dismissReport}
      variables={report.id}

      onClose={onClose}
    />
  );
}
