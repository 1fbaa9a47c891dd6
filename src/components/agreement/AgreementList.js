import Signature from "lucide-react-native/icons/signature";
import { useAgreementsQuery } from "../../hooks/useAgreements";
import { isCurrentAgreement } from "../../utils/agreementText";
import { insertSectionLabels } from "../../utils/sectionRows";
import EmptyResultView from "../ui/EmptyResultView";
import PagedList from "../ui/PagedList";
import AgreementCard from "./AgreementCard";

function getSectionLabel(agreement) {
  return isCurrentAgreement(agreement) ? "Coming up" : "On record";
}

/** Lists the user's agreements, or only those of `bandId` or `venueId`. */
export default function AgreementList({ bandId, venueId, emptyAction }) {
  const query = useAgreementsQuery({ bandId, venueId });
  return (
    <PagedList
      query={query}
      buildRows={(agreements) => insertSectionLabels(agreements, getSectionLabel)}
      renderItem={({ item }) => (
        <AgreementCard agreement={item} showsOwnName={!bandId && !venueId} />
      )}
      emptyView={
        <EmptyResultView
          icon={Signature}
          title="No agreements yet"
          message="Once a negotiation opens, its date, fee and cancellation terms are kept here."
          action={emptyAction}
        />
      }
    />
  );
}
