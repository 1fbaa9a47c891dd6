import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import AccountGate from "../../components/account/AccountGate";
import InboxButton from "../../components/notification/InboxButton";
import PlanList from "../../components/plan/PlanList";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";

export default function PlansScreen() {
  return (
    <Screen>
      <ScreenHeader isTab title="My plans">
        <InboxButton />
      </ScreenHeader>
      <AccountGate
        icon={CalendarHeart}
        title="Keep your nights out here"
        message="Sign in to save gigs, set reminders and hear if anything changes."
      >
        <PlanList />
      </AccountGate>
    </Screen>
  );
}
