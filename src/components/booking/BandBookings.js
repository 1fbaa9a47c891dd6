import { useOffersQuery } from "../../hooks/useOffers";
import { selectProfile } from "../../stores/activeProfileStore";
import AgreementList from "../agreement/AgreementList";
import BandApplicationList from "../application/BandApplicationList";
import ManagedGigList from "../listing/ManagedGigList";
import OfferList from "../offer/OfferList";
import BookingSegments from "./BookingSegments";
import UnansweredCard from "./UnansweredCard";

export default function BandBookings({ band, segment }) {
  const offerCount = useOffersQuery(band.id).data?.totalCount;
  return (
    <>
      <BookingSegments
        profileId={band.id}
        segment={segment}
        leadingOptions={[
          { value: "offers", label: "Offers", count: offerCount },
          { value: "applied", label: "Applied" },
        ]}
      />
      {segment === "offers" && (
        <OfferList
          band={band}
          header={band.unansweredCount > 0 ? <UnansweredCard bandId={band.id} /> : null}
        />
      )}
      {segment === "applied" && <BandApplicationList bandId={band.id} />}
      {segment === "agreements" && (
        <AgreementList
          bandId={band.id}
          emptyAction={{ label: "See offers", onPress: () => selectProfile(band.id, "offers") }}
        />
      )}
      {segment === "gigs" && <ManagedGigList bandId={band.id} />}
    </>
  );
}
