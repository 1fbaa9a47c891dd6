import AboutScreen from "../../screens/stack/AboutScreen";
import BlockedProfilesScreen from "../../screens/stack/BlockedProfilesScreen";
import DeleteAccountScreen from "../../screens/stack/DeleteAccountScreen";
import ModerationReportsScreen from "../../screens/stack/ModerationReportsScreen";
import ModerationSuspensionsScreen from "../../screens/stack/ModerationSuspensionsScreen";
import SettingsScreen from "../../screens/stack/SettingsScreen";

export default [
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
  {
    name: "ModerationReports",
    component: ModerationReportsScreen,
    path: "moderation/reports",
    isPrivate: true,
  },
  {
    name: "ModerationSuspensions",
    component: ModerationSuspensionsScreen,
    path: "moderation/suspensions",
    isPrivate: true,
  },
];
