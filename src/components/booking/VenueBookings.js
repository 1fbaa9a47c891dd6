import { selectProfile } from "../../stores/activeProfileStore";
import AgreementList from "../agreement/AgreementList";
import ClaimStatusCard from "../claim/ClaimStatusCard";
import UpcomingGigList from "../gig/UpcomingGigList";
import ManagedGigList from "../listing/ManagedGigList";
import SlotList from "../slot/SlotList";
import UnverifiedVenueView from "../slot/UnverifiedVenueView";
import BookingSegments from "./BookingSegments";
import UnansweredCard from "./UnansweredCard";

export default function VenueBookings({ venue, segment }) {
  const isOwner = venue.claimStatus === "verified";
  return (
    <>
      <BookingSegments
        profileId={venue.id}
        segment={segment}
        leadingOptions={[{ value: "slots", label: "Slots" }]}
      />
      {segment === "slots" && isOwner && (
        <SlotList
          venueId={venue.id}
          header={venue.unansweredCount > 0 ? <UnansweredCard venueId={venue.id} /> : null}
        />
      )}
      {segment === "slots" && !isOwner && <UnverifiedVenueView venue={venue} />}
      {segment === "agreements" && (
        <AgreementList
          venueId={venue.id}
          emptyAction={{ label: "See slots", onPress: () => selectProfile(venue.id, "slots") }}
        />
      )}
      {segment === "gigs" && isOwner && <ManagedGigList venueId={venue.id} />}
      {segment === "gigs" && !isOwner && (
        <UpcomingGigList venueId={venue.id} header={<ClaimStatusCard venue={venue} />} />
      )}
    </>
  );
}
