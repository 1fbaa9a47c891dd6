import Flag from "lucide-react-native/icons/flag";
import { useState } from "react";
import DetailRow from "../ui/DetailRow";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";
import ReportSheet from "./ReportSheet";

/**
 * Reports one of several tracks or messages. It renders nothing if there are none.
 *
 * @param {{targets: {id: string, name: string, caption: string}[]}} props
 */
export default function ReportPickerRow({ targetType, targetIcon, targets, onSent }) {
  const [isPicking, setIsPicking] = useState(false);
  const [pickedTarget, setPickedTarget] = useState(null);
  if (targets.length === 0) return null;

  return (
    <>
      <DetailRow
        icon={Flag}
        tone="warning"
        title={`Report a ${targetType}`}
        subtitle="Choose one for a moderator to check"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Sheet title={`Which ${targetType}?`} onClose={() => setIsPicking(false)}>
          {targets.map((target) => (
            <DetailRow
              key={target.id}
              icon={targetIcon}
              tone="neutral"
              title={
                <Text variant="label" numberOfLines={2}>
                  {target.name}
                </Text>
              }
              subtitle={target.caption}
              onPress={() => setPickedTarget(target)}
            />
          ))}
          {pickedTarget && (
            <ReportSheet
              targetType={targetType}
              target={pickedTarget}
              onClose={() => setPickedTarget(null)}
              onSent={onSent}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
