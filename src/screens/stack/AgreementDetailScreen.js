import AgreementRecord from "../../components/agreement/AgreementRecord";
import ProposalSkeleton from "../../components/skeletons/ProposalSkeleton";
import QueryView from "../../components/ui/QueryView";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import { useAgreementQuery } from "../../hooks/useAgreements";

export default function AgreementDetailScreen({ route }) {
  const query = useAgreementQuery(route.params.agreementId);
  const subtitle = query.data && `${query.data.band.name} at ${query.data.venue.name}`;
  return (
    <Screen>
      <ScreenHeader title="Agreement" subtitle={subtitle} />
      <QueryView query={query} skeleton={<ProposalSkeleton />}>
        {(agreement) => (
          <AgreementRecord key={agreement.id} agreement={agreement} onRefresh={query.refetch} />
        )}
      </QueryView>
    </Screen>
  );
}
