import { useUserId } from "../../stores/authStore";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import AccountGate from "./AccountGate";

/** Replaces a private stack screen with the signed-out state for a guest. */
export default function PrivateScreenLayout({ children }) {
  const isGuest = useUserId() === null;
  return (
    <Screen>
      {isGuest && <ScreenHeader title="Earshot" />}
      <AccountGate>{children}</AccountGate>
    </Screen>
  );
}
