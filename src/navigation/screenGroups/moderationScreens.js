import ModerationClaimsScreen from "../../screens/stack/ModerationClaimsScreen";
import ModerationReportsScreen from "../../screens/stack/ModerationReportsScreen";
import ModerationSuspensionsScreen from "../../screens/stack/ModerationSuspensionsScreen";

export default [
  {
    name: "ModerationClaims",
    component: ModerationClaimsScreen,
    path: "moderation/claims",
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
