import VenueClaimScreen from "../../screens/stack/VenueClaimScreen";
import VenueEditorScreen from "../../screens/stack/VenueEditorScreen";
import VenueProfileScreen from "../../screens/stack/VenueProfileScreen";
import VenueSearchScreen from "../../screens/stack/VenueSearchScreen";

export default [
  { name: "VenueProfile", component: VenueProfileScreen, path: "venues/:venueId" },
  { name: "VenueSearch", component: VenueSearchScreen, path: "venue-search", isPrivate: true },
  {
    name: "VenueEditor",
    component: VenueEditorScreen,
    path: "venue-editor/:venueId?",
    isPrivate: true,
  },
  {
    name: "VenueClaim",
    component: VenueClaimScreen,
    path: "venues/:venueId/claim",
    isPrivate: true,
  },
];
