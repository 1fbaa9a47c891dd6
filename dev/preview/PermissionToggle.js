import ShieldOff from "lucide-react-native/icons/shield-off";
import { useAdapters } from "../../src/adapters/AdapterContext";
import ToggleRow from "../../src/components/ui/ToggleRow";
import { useNotificationPermission } from "../../src/hooks/useNotificationPermission";
import queryClient from "../../src/lib/queryClient";

/** Denies or grants the permissions of the fake calendar, camera and push service together. */
export default function PermissionToggle() {
  const { calendar, camera, pushService } = useAdapters();
  const { permission } = useNotificationPermission();

  function setPermissionsDenied(isDenied) {
    calendar.setPermissionGranted(!isDenied);
    camera.setPermissionGranted(!isDenied);
    pushService.setPermission(isDenied ? "blocked" : "granted");
    // On a phone, the app refetches when it returns from Settings.
    queryClient.invalidateQueries();
  }

  return (
    <ToggleRow
      icon={ShieldOff}
      title="Deny permissions"
      subtitle="Calendar, camera and notifications"
      value={permission === "blocked"}
      onChange={setPermissionsDenied}
    />
  );
}
