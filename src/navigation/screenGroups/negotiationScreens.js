import AgreementDetailScreen from "../../screens/stack/AgreementDetailScreen";
import AgreementsScreen from "../../screens/stack/AgreementsScreen";
import NegotiationScreen from "../../screens/stack/NegotiationScreen";

export default [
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
