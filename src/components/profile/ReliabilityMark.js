import Shield from "lucide-react-native/icons/shield";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { formatCount } from "../../utils/numberFormats";
import DetailRow from "../ui/DetailRow";

/** Late cancellations out of the agreements that became active. */
export default function ReliabilityMark({ lateCancelCount, agreementCount }) {
  const subtitle = `Out of ${formatCount(agreementCount, "signed booking")}`;
  if (lateCancelCount > 0) {
    const title = formatCount(lateCancelCount, "late cancellation");
    return <DetailRow icon={ShieldAlert} tone="warning" title={title} subtitle={subtitle} />;
  }
  if (agreementCount > 0) {
    return <DetailRow icon={ShieldCheck} title="No late cancellations" subtitle={subtitle} />;
  }
  return (
    <DetailRow
      icon={Shield}
      tone="neutral"
      title="No booking record yet"
      subtitle="It starts with the first signed booking"
    />
  );
}
