import { useNavigation } from "@react-navigation/native";
import MapPin from "lucide-react-native/icons/map-pin";
import Store from "lucide-react-native/icons/store";
import Users from "lucide-react-native/icons/users";
import useRequireAccount from "../../hooks/useRequireAccount";
import { useDistanceKm } from "../../hooks/useUserPosition";
import { openDirections } from "../../services/externalApps";
import { formatCount, formatDistance } from "../../utils/numberFormats";
import { getVenuePaletteId } from "../../utils/venueFormats";
import ArtworkHero from "../artwork/ArtworkHero";
import ClaimStatusCard from "../claim/ClaimStatusCard";
import ReliabilityMark from "../profile/ReliabilityMark";
import Button from "../ui/Button";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import SectionLabel from "../ui/SectionLabel";
import TextButton from "../ui/TextButton";
import VenueGearRow from "./VenueGearRow";

/** The public profile above the gig list. `managedVenue` is undefined for a guest. */
export default function VenueOverview({ venue, managedVenue }) {
  const distanceKm = useDistanceKm(venue);
  const hasOpenClaim = ["pending", "rejected"].includes(managedVenue?.claimStatus);

  return (
    <>
      <ArtworkHero
        seed={venue.id}
        styleId={getVenuePaletteId(venue.id)}
        photoUrl={venue.photoUrl}
        overline={`${venue.verified ? "Verified venue" : "Venue"} · ${venue.town}`}
        title={venue.name}
      />
      <Card>
        <DetailRow
          icon={MapPin}
          title={venue.address}
          subtitle={distanceKm === null ? venue.town : `${formatDistance(distanceKm)} away`}
        >
          <TextButton label="Directions" onPress={() => openDirections(venue)} />
        </DetailRow>
        <DetailRow
          icon={Users}
          title={formatCount(venue.capacity, "person", "people")}
          subtitle="Capacity"
        />
        <VenueGearRow venue={venue} />
        {venue.verified && (
          <ReliabilityMark
            lateCancelCount={venue.lateCancelCount}
            agreementCount={venue.agreementCount}
          />
        )}
      </Card>
      {hasOpenClaim && <ClaimStatusCard venue={managedVenue} />}
      {!hasOpenClaim && !venue.verified && <ClaimInvitation venueId={venue.id} />}
      <SectionLabel>Coming up</SectionLabel>
    </>
  );
}

function ClaimInvitation({ venueId }) {
  const navigation = useNavigation();
  const requireAccount = useRequireAccount();
  return (
    <Card>
      <DetailRow
        icon={Store}
        tone="info"
        title="Do you run this venue?"
        subtitle="Get it verified for free, and book bands with no commission."
      />
      <Button
        label="Claim this venue"
        variant="secondary"
        onPress={() => requireAccount(() => navigation.navigate("VenueClaim", { venueId }))}
      />
    </Card>
  );
}
