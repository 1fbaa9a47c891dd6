import { useEffect } from "react";
import BookingsIntro from "../../components/booking/BookingsIntro";
import ProfileBookings from "../../components/booking/ProfileBookings";
import InboxButton from "../../components/notification/InboxButton";
import QueryView from "../../components/ui/QueryView";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import useBookingProfiles from "../../hooks/useBookingProfiles";
import { useSlotQuery } from "../../hooks/useSlots";
import { selectProfile } from "../../stores/activeProfileStore";
import { useUserId } from "../../stores/authStore";

export default function BookingsScreen({ route }) {
  const isGuest = useUserId() === null;
  const query = useBookingProfiles();
  useRequestedProfile(route.params);

  if (query.data?.profiles.length > 0) return <ProfileBookings profiles={query.data.profiles} />;
  return (
    <Screen>
      <ScreenHeader isTab title="Bookings">
        <InboxButton />
      </ScreenHeader>
      {isGuest ? (
        <BookingsIntro />
      ) : (
        <QueryView query={query}>
          {({ roles, hiddenProfiles }) => (
            <BookingsIntro roles={roles} hiddenProfiles={hiddenProfiles} />
          )}
        </QueryView>
      )}
    </Screen>
  );
}

/** Selects what the route asks for. An offer's notification names only a slot, not the band. */
function useRequestedProfile(params) {
  const slotBandId = useSlotQuery(params?.slotId).data?.viewerBandId;
  useEffect(() => {
    if (params) selectProfile(params.bandId ?? params.venueId ?? slotBandId, params.segment);
  }, [params, slotBandId]);
}
