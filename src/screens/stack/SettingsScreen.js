import Ban from "lucide-react-native/icons/ban";
import Info from "lucide-react-native/icons/info";
import LogIn from "lucide-react-native/icons/log-in";
import Trash from "lucide-react-native/icons/trash";
import ExportDataRow from "../../components/account/ExportDataRow";
import SignOutRow from "../../components/account/SignOutRow";
import AlertSettingRow from "../../components/notification/AlertSettingRow";
import EmailSettingRow from "../../components/notification/EmailSettingRow";
import Card from "../../components/ui/Card";
import ConnectivityBanner from "../../components/ui/ConnectivityBanner";
import DetailRow from "../../components/ui/DetailRow";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import ScreenScrollView from "../../components/ui/ScreenScrollView";
import SectionLabel from "../../components/ui/SectionLabel";
import { useUserId } from "../../stores/authStore";

export default function SettingsScreen({ navigation }) {
  const isGuest = useUserId() === null;
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ConnectivityBanner />
      <ScreenScrollView>
        {isGuest ? (
          <GuestSettings navigation={navigation} />
        ) : (
          <AccountSettings navigation={navigation} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function GuestSettings({ navigation }) {
  return (
    <Card>
      <DetailRow
        icon={LogIn}
        title="Sign in"
        subtitle="To manage your notifications and data"
        onPress={() => navigation.navigate("SignIn")}
      />
      <AboutRow navigation={navigation} />
    </Card>
  );
}

function AccountSettings({ navigation }) {
  return (
    <>
      <SectionLabel>Notifications</SectionLabel>
      <Card>
        <AlertSettingRow />
        <EmailSettingRow />
      </Card>
      <SectionLabel>Privacy</SectionLabel>
      <Card>
        <DetailRow
          icon={Ban}
          title="Blocked"
          subtitle="Bands and venues that can't contact you"
          onPress={() => navigation.navigate("BlockedProfiles")}
        />
        <ExportDataRow />
        <AboutRow navigation={navigation} />
      </Card>
      <SectionLabel>Account</SectionLabel>
      <Card>
        <SignOutRow />
        <DetailRow
          icon={Trash}
          tone="danger"
          title="Delete my account"
          subtitle="See what's erased before you decide"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </Card>
    </>
  );
}

function AboutRow({ navigation }) {
  return (
    <DetailRow
      icon={Info}
      title="About Earshot"
      subtitle="What we keep, credits and version"
      onPress={() => navigation.navigate("About")}
    />
  );
}
