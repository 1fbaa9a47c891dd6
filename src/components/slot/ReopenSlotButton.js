import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useReopenSlotMutation } from "../../hooks/useSlots";
import Button from "../ui/Button";

/** `onReopened` receives the published copy of the slot. */
export default function ReopenSlotButton({ slotId, onReopened }) {
  const reopenSlot = useReopenSlotMutation();
  return (
    <Button
      label="Reopen this date"
      icon={RotateCcw}
      isBusy={reopenSlot.isPending}
      onPress={() => reopenSlot.mutate(slotId, { onSuccess: onReopened })}
    />
  );
}
