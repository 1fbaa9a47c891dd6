import Flag from "lucide-react-native/icons/flag";
import { useState } from "react";
import useRequireAccount from "../../hooks/useRequireAccount";
import IconButton from "../ui/IconButton";
import ReportSheet from "./ReportSheet";

/** Reports the `target` of the moment of the press, even if the radio then changes its track. */
export default function ReportButton({ targetType, target, ...buttonProps }) {
  const requireAccount = useRequireAccount();
  const [reportedTarget, setReportedTarget] = useState(null);
  return (
    <>
      <IconButton
        icon={Flag}
        label={`Report this ${targetType}`}
        onPress={() => requireAccount(() => setReportedTarget(target))}
        {...buttonProps}
      />
      {reportedTarget && (
        <ReportSheet
          targetType={targetType}
          target={reportedTarget}
          onClose={() => setReportedTarget(null)}
        />
      )}
    </>
  );
}
