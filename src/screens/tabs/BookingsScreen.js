// SCAFFOLD
import AccountGate from "../../components/account/AccountGate";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";

export default function BookingsScreen() {
  return (
    <Screen>
      <ScreenHeader isTab title="Bookings" />
      <AccountGate />
    </Screen>
  );
}
