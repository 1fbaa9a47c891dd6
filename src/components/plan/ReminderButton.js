import BellOff from "lucide-react-native/icons/bell-off";
import { useState } from "react";
import { useReminder } from "../../hooks/useReminders";
import Dialog from "../ui/Dialog";
import TextButton from "../ui/TextButton";

export default function ReminderButton({ gig }) {
  const { hasReminder, isBusy, addReminder, removeReminder } = useReminder(gig);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRemoval() {
    setIsConfirming(false);
    removeReminder();
  }

  return (
    <>
      <TextButton
        label={hasReminder ? "Reminder set" : "Remind me"}
        accessibilityHint={hasReminder ? "Removes the reminder" : "Adds the gig to your calendar"}
        disabled={isBusy}
        onPress={hasReminder ? () => setIsConfirming(true) : addReminder}
      />
      {isConfirming && (
        <Dialog
          icon={BellOff}
          title="Remove the reminder?"
          message="The event leaves your calendar, and the gig stays in your plans."
          confirmLabel="Remove reminder"
          cancelLabel="Keep it"
          onConfirm={confirmRemoval}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
