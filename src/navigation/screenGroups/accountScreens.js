import AboutScreen from "../../screens/stack/AboutScreen";
import BlockedProfilesScreen from "../../screens/stack/BlockedProfilesScreen";
import DeleteAccountScreen from "../../screens/stack/DeleteAccountScreen";
import InboxScreen from "../../screens/stack/InboxScreen";
import SettingsScreen from "../../screens/stack/SettingsScreen";

export default [
  { name: "Inbox", component: InboxScreen, path: "inbox", isPrivate: true },
  { name: "Settings", component: SettingsScreen, path: "settings" },
  { name: "About", component: AboutScreen, path: "about" },
  {
    name: "BlockedProfiles",
    component: BlockedProfilesScreen,
    path: "settings/blocked",
    isPrivate: true,
  },
  {
    name: "DeleteAccount",
    component: DeleteAccountScreen,
    path: "settings/delete-account",
    isPrivate: true,
  },
];
