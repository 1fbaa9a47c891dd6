import { useActiveProfileStore } from "../../stores/activeProfileStore";
import { resolveSelection } from "../../utils/bookingProfiles";
import InboxButton from "../notification/InboxButton";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import BandBookings from "./BandBookings";
import ProfileSwitcher from "./ProfileSwitcher";
import VenueBookings from "./VenueBookings";

export default function ProfileBookings({ profiles }) {
  const { profile, segment } = resolveSelection(profiles, useActiveProfileStore());
  return (
    <Screen>
      <ScreenHeader isTab title={<ProfileSwitcher profiles={profiles} activeProfile={profile} />}>
        <InboxButton />
      </ScreenHeader>
      {profile.kind === "band" ? (
        <BandBookings key={profile.id} band={profile} segment={segment} />
      ) : (
        <VenueBookings key={profile.id} venue={profile} segment={segment} />
      )}
    </Screen>
  );
}
