import { useState } from "react";
import { useDeclineOfferMutation, useOffersQuery } from "../../hooks/useOffers";
import { insertSectionLabels } from "../../utils/sectionRows";
import BookingListSkeleton from "../skeletons/BookingListSkeleton";
import PagedList from "../ui/PagedList";
import SectionLabel from "../ui/SectionLabel";
import Text from "../ui/Text";
import ApplySheet from "./ApplySheet";
import DeclinedOffersLink from "./DeclinedOffersLink";
import NoOffersView from "./NoOffersView";
import OfferCard from "./OfferCard";
import OfferDetailSheet from "./OfferDetailSheet";

const DECLINED_LINK_ROW = { id: "declined-link" };

function buildRows(offers) {
  const rows = insertSectionLabels(
    offers.map((offer) => ({ ...offer, id: offer.slot.id })),
    (offer) => (offer.isOtherCurrency ? "Other currencies" : undefined),
  );
  return [...rows, DECLINED_LINK_ROW];
}

export default function OfferList({ band, header }) {
  const query = useOffersQuery(band.id);
  const declineOffer = useDeclineOfferMutation(band.id);
  const [detailedOffer, setDetailedOffer] = useState(null);
  const [offerToApply, setOfferToApply] = useState(null);

  function renderSectionLabel(label) {
    return (
      <>
        <SectionLabel>{label}</SectionLabel>
        <Text variant="caption">Not compared with your minimum fee in {band.currency}.</Text>
      </>
    );
  }

  function renderRow({ item: row }) {
    if (row === DECLINED_LINK_ROW) return <DeclinedOffersLink bandId={band.id} />;

    return (
      <OfferCard
        offer={row}
        bandId={band.id}
        isDeclining={declineOffer.isPending && declineOffer.variables === row.id}
        onOpen={() => setDetailedOffer(row)}
        onApply={() => setOfferToApply(row)}
        onDecline={() => declineOffer.mutate(row.id)}
      />
    );
  }

  return (
    <>
      <PagedList
        query={query}
        skeleton={<BookingListSkeleton />}
        header={header}
        emptyView={<NoOffersView band={band} />}
        buildRows={buildRows}
        renderItem={renderRow}
        renderSectionLabel={renderSectionLabel}
      />
      {detailedOffer && (
        <OfferDetailSheet
          offer={detailedOffer}
          band={band}
          onClose={() => setDetailedOffer(null)}
        />
      )}
      {offerToApply && (
        <ApplySheet offer={offerToApply} band={band} onClose={() => setOfferToApply(null)} />
      )}
    </>
  );
}
