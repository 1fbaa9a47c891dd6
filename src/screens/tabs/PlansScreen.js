import AccountGate from "../../components/account/AccountGate";
import TicketIllustration from "../../components/artwork/TicketIllustration";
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
        illustration={<TicketIllustration />}
        title="Plan your nights out"
        message="Sign in to save gigs, set reminders and hear if anything changes."
      >
        <PlanList />
      </AccountGate>
    </Screen>
  );
}
