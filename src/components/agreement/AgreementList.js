import Signature from "lucide-react-native/icons/signature";
import { useAgreementsQuery } from "../../hooks/useAgreements";
import { isCurrentAgreement } from "../../utils/agreementText";
import { getRowType, insertSectionLabels } from "../../utils/sectionRows";
import EmptyResultView from "../ui/EmptyResultView";
import PagedList from "../ui/PagedList";
import SectionLabel from "../ui/SectionLabel";
import AgreementCard from "./AgreementCard";

function getSectionLabel(agreement) {
  return isCurrentAgreement(agreement) ? "Coming up" : "On record";
}

function renderRow({ item }) {
  if (item.sectionLabel) return <SectionLabel>{item.sectionLabel}</SectionLabel>;
  return <AgreementCard agreement={item} />;
}

/** Lists the user's agreements, or only those of `bandId` or `venueId`. */
export default function AgreementList({ bandId, venueId, emptyAction }) {
  const query = useAgreementsQuery({ bandId, venueId });
  return (
    <PagedList
      query={query}
      buildRows={(agreements) => insertSectionLabels(agreements, getSectionLabel)}
      getItemType={getRowType}
      renderItem={renderRow}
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
