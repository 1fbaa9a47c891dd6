import Archive from "lucide-react-native/icons/archive";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Store from "lucide-react-native/icons/store";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import ExportDataRow from "../../components/account/ExportDataRow";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import ConnectivityBanner from "../../components/ui/ConnectivityBanner";
import MutationDialog from "../../components/ui/MutationDialog";
import Screen from "../../components/ui/Screen";
import ScreenFooter from "../../components/ui/ScreenFooter";
import ScreenHeader from "../../components/ui/ScreenHeader";
import ScreenScrollView from "../../components/ui/ScreenScrollView";
import SectionLabel from "../../components/ui/SectionLabel";
import StatementCard from "../../components/ui/StatementCard";
import { useCurrentUserQuery, useDeleteAccountMutation } from "../../hooks/useAccount";
import { showToast } from "../../stores/toastStore";

const CONSEQUENCES = [
  {
    icon: Trash,
    tone: "danger",
    title: "Your data is erased",
    text: "Your name, email, date of birth, plans, check-ins, badges, follows, messages, bands, tracks, photos and proof files.",
  },
  {
    icon: CalendarX,
    tone: "warning",
    title: "Your bookings are cancelled",
    text: "Future gigs, agreements, open dates and applications. We tell the other side, and the fans who planned to go.",
  },
  {
    icon: Store,
    tone: "info",
    title: "Your venues are released",
    text: "They stay on Earshot with their name, address and gear, and someone else can claim them.",
  },
  {
    icon: Archive,
    tone: "neutral",
    title: "Some records stay",
    text: "The other side keeps each booking's date and fee, with your band shown as “Deleted band”. Reminders stay in your phone's calendar.",
  },
];

export default function DeleteAccountScreen({ navigation }) {
  const { data: user } = useCurrentUserQuery();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAccount = useDeleteAccountMutation({
    onSuccess() {
      navigation.popTo("Tabs", { screen: "Map" });
      showToast("Your account has been deleted");
    },
  });

  return (
    <Screen>
      <ScreenHeader title="Delete account" subtitle={user?.email} />
      <ConnectivityBanner />
      <ScreenScrollView>
        <SectionLabel>What happens</SectionLabel>
        <StatementCard statements={CONSEQUENCES} />
        <SectionLabel>Before you go</SectionLabel>
        <Card>
          <ExportDataRow />
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Delete my account" variant="danger" onPress={() => setIsConfirming(true)} />
      </ScreenFooter>
      {isConfirming && (
        <MutationDialog
          icon={Trash}
          tone="danger"
          title="Delete your account?"
          message="Your data is erased and your bookings are cancelled at once. This can't be undone."
          confirmLabel="Delete for good"
          cancelLabel="Keep my account"
          mutation={deleteAccount}

          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
