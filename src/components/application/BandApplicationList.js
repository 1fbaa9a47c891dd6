import Send from "lucide-react-native/icons/send";
import { useState } from "react";
import { useApplicationsQuery } from "../../hooks/useApplications";
import { selectProfile } from "../../stores/activeProfileStore";
import BookingListSkeleton from "../skeletons/BookingListSkeleton";
import SlotDetailSheet from "../slot/SlotDetailSheet";
import EmptyResultView from "../ui/EmptyResultView";
import PagedList from "../ui/PagedList";
import BandApplicationCard from "./BandApplicationCard";
import WithdrawApplicationDialog from "./WithdrawApplicationDialog";

export default function BandApplicationList({ bandId }) {
  const query = useApplicationsQuery({ bandId });
  const [detailedSlot, setDetailedSlot] = useState(null);
  const [applicationToWithdraw, setApplicationToWithdraw] = useState(null);

  return (
    <>
      <PagedList
        query={query}
        skeleton={<BookingListSkeleton />}
        emptyView={
          <EmptyResultView
            icon={Send}
            title="No applications yet"
            message="Apply for an offer, and follow the venue's answer here."
            action={{ label: "See offers", onPress: () => selectProfile(bandId, "offers") }}
          />
        }
        renderItem={({ item }) => (
          <BandApplicationCard
            application={item}
            onOpen={() => setDetailedSlot(item.slot)}
            onWithdraw={() => setApplicationToWithdraw(item)}
          />
        )}
      />
      {detailedSlot && (
        <SlotDetailSheet
          slot={detailedSlot}
          bandId={bandId}
          onClose={() => setDetailedSlot(null)}
        />
      )}
      {applicationToWithdraw && (
        <WithdrawApplicationDialog
          application={applicationToWithdraw}
          onClose={() => setApplicationToWithdraw(null)}
        />
      )}
    </>
  );
}
