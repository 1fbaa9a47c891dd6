import { useNavigation } from "@react-navigation/native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Copy from "lucide-react-native/icons/copy";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useWithdrawSlotMutation } from "../../hooks/useSlots";
import { formatLocalDateTime } from "../../utils/dateFormats";
import DetailRow from "../ui/DetailRow";
import IconButton from "../ui/IconButton";
import MutationDialog from "../ui/MutationDialog";
import Sheet from "../ui/Sheet";

export default function SlotMenu({ slot }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label="Slot options" onPress={() => setIsOpen(true)} />
      {isOpen && <SlotMenuSheet slot={slot} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function SlotMenuSheet({ slot, onClose }) {
  const navigation = useNavigation();
  const withdrawSlot = useWithdrawSlotMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, venueId, allowedActions } = slot;

  function openEditor(params) {
    onClose();
    navigation.navigate("SlotEditor", { venueId, ...params });
  }

  return (
    <Sheet title={formatLocalDateTime(slot.startsAtLocal)} onClose={onClose}>
      {allowedActions.includes("edit") && (
        <DetailRow icon={Pencil} title="Edit slot" onPress={() => openEditor({ slotId: id })} />
      )}
      {allowedActions.includes("duplicate") && (
        <DetailRow
          icon={Copy}
          title="Duplicate for another date"
          onPress={() => openEditor({ templateSlotId: id })}
        />
      )}
      {allowedActions.includes("withdraw") && (
        <DetailRow
          icon={CalendarX}
          tone="danger"
          title="Withdraw slot"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <MutationDialog
          icon={CalendarX}
          tone="danger"
          title="Withdraw this slot?"
          message="Its applications and negotiations close, and those bands are told."
          confirmLabel="Withdraw"
          cancelLabel="Keep it"
          mutation={withdrawSlot}
          variables={id}
          onSuccess={onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}
