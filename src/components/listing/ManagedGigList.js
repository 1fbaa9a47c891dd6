import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { useManagedGigsQuery } from "../../hooks/useListings";
import BookingListSkeleton from "../skeletons/BookingListSkeleton";
import EmptyResultView from "../ui/EmptyResultView";
import PagedList from "../ui/PagedList";
import PeriodChips from "../ui/PeriodChips";
import CancelGigDialog from "./CancelGigDialog";
import ManagedGigCard from "./ManagedGigCard";

function describeEmptyList(period, isBand) {
  if (period === "past") {
    return { title: "No past gigs", message: "Gigs move here once they've been played." };
  }
  const message = isBand
    ? "Booked a show yourself? Publish it, and it goes on the map and out to your followers."
    : "Signed bookings appear here, along with gigs that bands list at your venue.";
  return { title: "No gigs coming up", message };
}

/** The gigs of the user's band or verified venue. */
export default function ManagedGigList({ bandId, venueId }) {
  const navigation = useNavigation();
  const [period, setPeriod] = useState("upcoming");
  const [cancellation, setCancellation] = useState(null);
  const query = useManagedGigsQuery({ bandId, venueId, period });
  const isBand = Boolean(bandId);
  const addAction = {
    label: "Publish own gig",
    onPress: () => navigation.navigate("GigEditor", { bandId }),
  };

  return (
    <>
      <PagedList
        query={query}
        skeleton={<BookingListSkeleton />}
        header={
          <PeriodChips period={period} onChange={setPeriod} addAction={isBand ? addAction : null} />
        }
        emptyView={<EmptyResultView icon={CalendarDays} {...describeEmptyList(period, isBand)} />}
        renderItem={({ item: gig }) => (
          <ManagedGigCard
            gig={gig}
            title={isBand ? gig.placeName : gig.bandName}
            onCancel={(action) => setCancellation({ gig, action })}
          />
        )}
      />
      {cancellation && <CancelGigDialog {...cancellation} onClose={() => setCancellation(null)} />}
    </>
  );
}
