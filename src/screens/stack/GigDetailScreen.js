import Share from "lucide-react-native/icons/share";
import HeroScreen from "../../components/artwork/HeroScreen";
import EditOrReportGigButton from "../../components/gigDetail/EditOrReportGigButton";
import GigOverview from "../../components/gigDetail/GigOverview";
import IconButton from "../../components/ui/IconButton";
import { useGigQuery } from "../../hooks/useGigs";
import { usePlans } from "../../hooks/usePlans";
import useShareLink from "../../hooks/useShareLink";
import { formatLocalDateTime } from "../../utils/dateFormats";

/** Uses the copy of the gig in the user's plans when it is more complete or more recent. */
function useGigOrPlannedGig(gigId) {
  const gigQuery = useGigQuery(gigId);
  const { data, dataUpdatedAt } = usePlans().query;
  const plannedGig = data?.items.find((plan) => plan.gigId === gigId)?.gig;
  const hasNewerDetail = gigQuery.data?.checkIn && gigQuery.dataUpdatedAt >= dataUpdatedAt;
  return plannedGig && !hasNewerDetail
    ? { ...gigQuery, data: plannedGig, dataUpdatedAt }
    : gigQuery;
}

export default function GigDetailScreen({ route }) {
  const query = useGigOrPlannedGig(route.params.gigId);
  const shareLink = useShareLink();
  const gig = query.data;

  function shareGig() {
    shareLink({
      message: `${gig.bandName} at ${gig.placeName}, ${formatLocalDateTime(gig.startsAtLocal)}`,
      path: `gigs/${gig.id}`,
    });
  }

  const actions = gig && (
    <>
      <EditOrReportGigButton gig={gig} />
      <IconButton icon={Share} label="Share" variant="floating" onPress={shareGig} />
    </>
  );

  return (
    <HeroScreen query={query} title={gig?.bandName ?? "Gig"} actions={actions}>
      {(scrollProps) => <GigOverview key={gig.id} gig={gig} {...scrollProps} />}
    </HeroScreen>
  );
}
