import SlotApplicationsScreen from "../../screens/stack/SlotApplicationsScreen";
import SlotEditorScreen from "../../screens/stack/SlotEditorScreen";

export default [
  {
    name: "SlotEditor",
    component: SlotEditorScreen,
    path: "venues/:venueId/slot-editor",
    isPrivate: true,
  },
  {
    name: "SlotApplications",
    component: SlotApplicationsScreen,
    path: "slots/:slotId",
    isPrivate: true,
  },
];
