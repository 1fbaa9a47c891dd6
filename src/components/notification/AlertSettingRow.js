import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import { useNotificationPermission } from "../../hooks/useNotificationPermission";
import DetailRow from "../ui/DetailRow";
import StatusPill from "../ui/StatusPill";
import TextButton from "../ui/TextButton";

/** Shows the phone's notification permission, and the action that grants it. */
export default function AlertSettingRow() {
  const { permission, enableNotifications } = useNotificationPermission();
  const isBlocked = permission === "blocked";
  return (
    <DetailRow
      icon={isBlocked ? BellOff : BellRing}
      tone={isBlocked ? "warning" : "success"}
      title="Phone alerts"
      subtitle={
        isBlocked ? "Turned off in your phone's settings." : "They arrive while Earshot is open."
      }
    >
      {permission === "granted" ? (
        <StatusPill label="On" tone="success" />
      ) : (
        <TextButton label={isBlocked ? "Settings" : "Turn on"} onPress={enableNotifications} />
      )}
    </DetailRow>
  );
}
