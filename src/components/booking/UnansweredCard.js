import { useNavigation } from "@react-navigation/native";
import BellRing from "lucide-react-native/icons/bell-ring";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { colors, radii, tones } from "../../constants/theme";
import { useApplicationsQuery } from "../../hooks/useApplications";
import useScreenSize from "../../hooks/useScreenSize";
import { formatLocal } from "../../utils/dateFormats";
import { formatCount } from "../../utils/numberFormats";
import ProfileRow from "../profile/ProfileRow";
import SkeletonBlock from "../skeletons/SkeletonBlock";
import Card from "../ui/Card";
import IconLabel from "../ui/IconLabel";
import TextButton from "../ui/TextButton";

/** The applications of a band or a venue that need the user's answer. */
export default function UnansweredCard({ bandId, venueId }) {
  const query = useApplicationsQuery({ bandId, venueId, unansweredOnly: true });
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedRowCount = useScreenSize().isShort ? 1 : 2;
  const applications = query.data?.items ?? [];
  const hiddenCount = applications.length - collapsedRowCount;

  return (
    <Card style={styles.card}>
      <IconLabel
        icon={BellRing}
        label="Needs your answer"
        variant="overline"
        color={tones.warning.text}
      />
      {query.isPending && <SkeletonBlock height={44} radius={radii.icon} />}
      {query.isLoadingError && (
        <TextButton label="Couldn't load these. Try again" onPress={() => query.refetch()} />
      )}
      {(isExpanded ? applications : applications.slice(0, collapsedRowCount)).map((item) => (
        <UnansweredRow key={item.id} application={item} />
      ))}
      {hiddenCount > 0 && (
        <TextButton
          label={isExpanded ? "Show fewer" : `Show ${hiddenCount} more`}
          style={styles.toggle}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

function UnansweredRow({ application }) {
  const navigation = useNavigation();
  const { id, slot, band, agreement, viewerParty } = application;
  const date = formatLocal((agreement ?? slot).startsAtLocal, "shortDate");

  function openApplication() {
    if (agreement) navigation.navigate("Negotiation", { applicationId: id });
    else navigation.navigate("SlotApplications", { slotId: slot.id, applicationId: id });
  }

  return (
    <ProfileRow
      profile={viewerParty === "band" ? slot.venue : band}
      subtitle={`${describeReason(application)} · ${date}`}
      onPress={openApplication}
    >
      <ChevronRight size={18} color={colors.textMuted} />
    </ProfileRow>
  );
}

function describeReason({ agreement, unreadCount }) {
  if (unreadCount > 0) return formatCount(unreadCount, "new message");
  return agreement ? "New proposal" : "New application";
}

const styles = StyleSheet.create({
  card: { gap: 8, borderColor: tones.warning.border },
  toggle: { marginTop: -4, marginBottom: -12 },
});
