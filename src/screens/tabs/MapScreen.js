// SCAFFOLD
import AccountGate from "../../components/account/AccountGate";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";

export default function MapScreen() {
  return (
    <Screen>
      <ScreenHeader isTab title="Map" />
      <AccountGate />
    </Screen>
  );
}
