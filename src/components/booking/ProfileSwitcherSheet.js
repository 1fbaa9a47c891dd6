import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import Eye from "lucide-react-native/icons/eye";
import Guitar from "lucide-react-native/icons/guitar";
import Pencil from "lucide-react-native/icons/pencil";
import Store from "lucide-react-native/icons/store";
import { StyleSheet, View } from "react-native";
import { colors, radii, tones } from "../../constants/theme";
import { selectProfile } from "../../stores/activeProfileStore";
import { describeProfile } from "../../utils/bookingProfiles";
import ProfileRow from "../profile/ProfileRow";
import DetailRow from "../ui/DetailRow";
import Sheet from "../ui/Sheet";
import StatusPill from "../ui/StatusPill";

const PROFILE_ROUTES = {
  band: { editor: "BandEditor", page: "BandProfile", idParam: "bandId" },
  venue: { editor: "VenueEditor", page: "VenueProfile", idParam: "venueId" },
};
const EDITOR_CONTENTS = {
  band: "Styles, area, minimum fee, rider and tracks",
  venue: "Address, capacity, photo and gear",
};

export default function ProfileSwitcherSheet({ profiles, activeProfile, onClose }) {
  const navigation = useNavigation();
  const routes = PROFILE_ROUTES[activeProfile.kind];
  const profileParams = { [routes.idParam]: activeProfile.id };
  const canEdit = activeProfile.kind === "band" || activeProfile.allowedActions.includes("edit");

  function switchProfile(profileId) {
    onClose();
    selectProfile(profileId);
  }

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  return (
    <Sheet title="Your bands and venues" onClose={onClose}>
      <View role="radiogroup" style={styles.group}>
        {profiles.map((profile) => {
          const isActive = profile.id === activeProfile.id;
          return (
            <ProfileRow
              key={profile.id}
              role="radio"
              aria-checked={isActive}
              profile={profile}
              subtitle={describeProfile(profile)}
              style={[styles.option, isActive && styles.activeOption]}
              onPress={() => switchProfile(profile.id)}
            >
              {isActive && <Check size={20} color={colors.primary} />}
              {!isActive && profile.unansweredCount > 0 && (
                <StatusPill tone="warning" label={`${profile.unansweredCount} waiting`} />
              )}
            </ProfileRow>
          );
        })}
      </View>
      <View style={styles.group}>
        {canEdit && (
          <DetailRow
            icon={Pencil}
            title={`Edit ${activeProfile.kind}`}
            subtitle={EDITOR_CONTENTS[activeProfile.kind]}
            onPress={() => openScreen(routes.editor, profileParams)}
          />
        )}
        <DetailRow
          icon={Eye}
          title="View public profile"
          onPress={() => openScreen(routes.page, profileParams)}
        />
        <DetailRow
          icon={Guitar}
          tone="neutral"
          title="Add a band"
          onPress={() => openScreen("BandEditor")}
        />
        <DetailRow
          icon={Store}
          tone="neutral"
          title="Claim a venue"
          onPress={() => openScreen("VenueSearch")}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  option: { padding: 12, borderRadius: radii.nested, borderWidth: 1, borderColor: colors.border },
  activeOption: { borderColor: tones.success.border, backgroundColor: colors.tint },
});
