import AgreementDetailScreen from "../../screens/stack/AgreementDetailScreen";
import AgreementsScreen from "../../screens/stack/AgreementsScreen";
import NegotiationScreen from "../../screens/stack/NegotiationScreen";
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
  {
    name: "Negotiation",
    component: NegotiationScreen,
    path: "negotiations/:applicationId",
    isPrivate: true,
  },
  { name: "Agreements", component: AgreementsScreen, path: "agreements", isPrivate: true },
  {
    name: "AgreementDetail",
    component: AgreementDetailScreen,
    path: "agreements/:agreementId",
    isPrivate: true,
  },
];
