import AgreementList from "../../components/agreement/AgreementList";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";

export default function AgreementsScreen({ navigation }) {
  const openBookings = () => navigation.popTo("Tabs", { screen: "Bookings" });
  return (
    <Screen>
      <ScreenHeader title="Agreements" subtitle="For all your bands and venues" />
      <AgreementList emptyAction={{ label: "Go to Bookings", onPress: openBookings }} />
    </Screen>
  );
}
