// SCAFFOLD
import AccountGate from "../../components/account/AccountGate";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";

export default function RadioScreen() {
  return (
    <Screen>
      <ScreenHeader isTab title="Radio" />
      <AccountGate />
    </Screen>
  );
}
