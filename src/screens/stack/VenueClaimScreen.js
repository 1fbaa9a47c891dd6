import ClaimForm from "../../components/claim/ClaimForm";
import ClaimOutcome from "../../components/claim/ClaimOutcome";
import FormSkeleton from "../../components/skeletons/FormSkeleton";
import QueryView from "../../components/ui/QueryView";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import { useManagedVenueQuery } from "../../hooks/useVenues";

export default function VenueClaimScreen({ route }) {
  const query = useManagedVenueQuery(route.params.venueId);

  if (query.data?.allowedActions.includes("claim")) {
    return <ClaimForm key={query.data.id} venue={query.data} />;
  }
  return (
    <Screen>
      <ScreenHeader title="Claim venue" subtitle={query.data?.name} />
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(venue) => <ClaimOutcome venue={venue} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
