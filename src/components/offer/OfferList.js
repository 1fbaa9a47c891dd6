import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { useDeclineOfferMutation, useOffersQuery } from "../../hooks/useOffers";
import useRemainingPages from "../../hooks/useRemainingPages";
import { insertSectionLabels } from "../../utils/sectionRows";
import BookingListSkeleton from "../skeletons/BookingListSkeleton";
import LoadErrorView from "../ui/LoadErrorView";
import PagedList from "../ui/PagedList";
import SectionLabel from "../ui/SectionLabel";
import Text from "../ui/Text";
import ApplySheet from "./ApplySheet";
import DeclinedOffersLink from "./DeclinedOffersLink";
import NoOffersView from "./NoOffersView";
import OfferCard from "./OfferCard";
import OfferDetailSheet from "./OfferDetailSheet";

const DECLINED_LINK_ROW = { id: "declined-link" };
const MAX_SEARCHED_OFFER_COUNT = 200;

function buildRows(offers) {
  const rows = insertSectionLabels(
    offers.map((offer) => ({ ...offer, id: offer.slot.id })),
    (offer) => (offer.isOtherCurrency ? "Other currencies" : undefined),
  );
  return [...rows, DECLINED_LINK_ROW];
}

/** The offer whose details are open. A notification opens one through the route's `slotId`. */
function useDetailedOffer(query) {
  const navigation = useNavigation();
  const slotId = useRoute().params?.slotId;
  // A copy, so that a refetch which drops the offer does not discard a typed application.
  const [detailedOffer, setDetailedOffer] = useState(null);
  const requestedOffer = query.data?.items.find(({ slot }) => slot.id === slotId);
  useRemainingPages(query, slotId && !requestedOffer ? MAX_SEARCHED_OFFER_COUNT : 0);
  if (requestedOffer && !detailedOffer) setDetailedOffer(requestedOffer);

  function closeDetails() {
    if (slotId) navigation.replaceParams({ segment: "offers" });
    setDetailedOffer(null);
  }

  return { detailedOffer, setDetailedOffer, closeDetails };
}

export default function OfferList({ band, header }) {
  const query = useOffersQuery(band.id);
  const declineOffer = useDeclineOfferMutation(band.id);
  const { detailedOffer, setDetailedOffer, closeDetails } = useDetailedOffer(query);
  const [offerToApply, setOfferToApply] = useState(null);
  const hasHeader = Boolean(header);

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
        errorView={<LoadErrorView query={query} isCompact={hasHeader} />}
        emptyView={<NoOffersView band={band} isCompact={hasHeader} />}
        buildRows={buildRows}
        renderItem={renderRow}
        renderSectionLabel={renderSectionLabel}
      />
      {detailedOffer && (
        <OfferDetailSheet offer={detailedOffer} band={band} onClose={closeDetails} />
      )}
      {offerToApply && (
        <ApplySheet offer={offerToApply} band={band} onClose={() => setOfferToApply(null)} />
      )}
    </>
  );
}
