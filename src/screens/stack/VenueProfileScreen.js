import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import HeroScreen from "../../components/artwork/HeroScreen";
import UpcomingGigList from "../../components/gig/UpcomingGigList";
import ReportOrBlockMenu from "../../components/report/ReportOrBlockMenu";
import IconButton from "../../components/ui/IconButton";
import VenueOverview from "../../components/venue/VenueOverview";
import useShareLink from "../../hooks/useShareLink";
import { useManagedVenueQuery, useVenueQuery } from "../../hooks/useVenues";

export default function VenueProfileScreen({ navigation, route }) {
  const { venueId } = route.params;
  const query = useVenueQuery(venueId);
  const { data: managedVenue } = useManagedVenueQuery(venueId);
  const shareLink = useShareLink();

  function shareVenue() {
    const { id, name, town } = query.data;
    shareLink({ message: `See what's on at ${name} in ${town}`, path: `venues/${id}` });
  }

  const actions = (
    <>
      {managedVenue?.allowedActions.includes("edit") ? (
        <IconButton
          icon={Pencil}
          label="Edit venue"
          variant="floating"
          onPress={() => navigation.navigate("VenueEditor", { venueId })}
        />
      ) : (
        <ReportOrBlockMenu profileType="venue" profile={query.data} />
      )}
      <IconButton icon={Share} label="Share" variant="floating" onPress={shareVenue} />
    </>
  );

  return (
    <HeroScreen query={query} title={query.data?.name ?? "Venue"} actions={actions}>
      {(scrollProps) => (
        <UpcomingGigList
          venueId={query.data.id}
          header={<VenueOverview venue={query.data} managedVenue={managedVenue} />}
          {...scrollProps}
        />
      )}
    </HeroScreen>
  );
}
