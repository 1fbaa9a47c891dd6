import Flag from "lucide-react-native/icons/flag";
import { useState } from "react";
import DetailRow from "../ui/DetailRow";
import ReportSheet from "./ReportSheet";

export default function ReportRow({ targetType, target, subtitle, onSent }) {
  const [isOpen, setIsOpen] = useState(false);

  function finishReport() {
    setIsOpen(false);
    onSent?.();
  }

  return (
    <>
      <DetailRow
        icon={Flag}
        tone="warning"
        title={`Report this ${targetType}`}
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReportSheet
          targetType={targetType}
          target={target}
          onClose={() => setIsOpen(false)}
          onSent={finishReport}
        />
      )}
    </>
  );
}
