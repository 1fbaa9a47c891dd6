import CheckInHistoryScreen from "../../screens/stack/CheckInHistoryScreen";
import FollowedBandsScreen from "../../screens/stack/FollowedBandsScreen";
import GigDetailScreen from "../../screens/stack/GigDetailScreen";
import GigListScreen from "../../screens/stack/GigListScreen";

export default [
  { name: "GigList", component: GigListScreen },
  { name: "GigDetail", component: GigDetailScreen, path: "gigs/:gigId" },
  { name: "CheckInHistory", component: CheckInHistoryScreen, path: "check-ins", isPrivate: true },
  { name: "FollowedBands", component: FollowedBandsScreen, path: "following", isPrivate: true },
];
