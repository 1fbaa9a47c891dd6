import { useNavigation } from "@react-navigation/native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useWithdrawSlotMutation } from "../../hooks/useSlots";
import { formatLocalDateTime } from "../../utils/dateFormats";
import DetailRow from "../ui/DetailRow";
import HeaderMenu from "../ui/HeaderMenu";
import MutationDialog from "../ui/MutationDialog";

export default function SlotMenu({ slot }) {
  return (
    <HeaderMenu label="Slot options" title={formatLocalDateTime(slot.startsAtLocal)}>
      {(closeMenu) => <SlotActions slot={slot} closeMenu={closeMenu} />}
    </HeaderMenu>
  );
}

function SlotActions({ slot, closeMenu }) {
  const navigation = useNavigation();
  const withdrawSlot = useWithdrawSlotMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, venueId, allowedActions } = slot;

  function openEditor(params) {
    closeMenu();
    navigation.navigate("SlotEditor", { venueId, ...params });
  }

  return (
    <>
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
          onSuccess={closeMenu}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
