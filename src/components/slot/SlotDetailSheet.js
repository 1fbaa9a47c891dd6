import { useNavigation } from "@react-navigation/native";
import Calendar from "lucide-react-native/icons/calendar";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Hourglass from "lucide-react-native/icons/hourglass";
import Ticket from "lucide-react-native/icons/ticket";
import { formatStyleNames } from "../../constants/musicStyles";
import { colors } from "../../constants/theme";
import { formatLocalDateTime } from "../../utils/dateFormats";
import { formatDistance, formatFee } from "../../utils/numberFormats";
import ProfileRow from "../profile/ProfileRow";
import ReliabilityMark from "../profile/ReliabilityMark";
import GenerateRiderButton from "../rider/GenerateRiderButton";
import RiderMatchSummary from "../rider/RiderMatchSummary";
import DetailRow from "../ui/DetailRow";
import NoteQuote from "../ui/NoteQuote";
import Sheet from "../ui/Sheet";

/** A slot as a band sees it. Only an offer has `distanceKm` and `riderMatch`. */
export default function SlotDetailSheet({
  slot,
  bandId,
  distanceKm,
  riderMatch,
  onClose,
  children,
}) {
  const navigation = useNavigation();
  const { venue } = slot;
  const distanceSuffix =
    distanceKm === undefined ? "" : ` · ${formatDistance(distanceKm)} from home`;

  function openVenue() {
    onClose();
    navigation.navigate("VenueProfile", { venueId: venue.id });
  }

  return (
    <Sheet
      title={`${formatFee(slot.feeOffered, slot.currency)} offer`}
      subtitle={`No commission · ${slot.cancelNoticeDays} days’ cancellation notice`}
      onClose={onClose}
    >
      <ProfileRow
        profile={venue}
        subtitle={`${venue.address}${distanceSuffix}`}
        disabled={venue.isHidden}
        onPress={openVenue}
      >
        {!venue.isHidden && <ChevronRight size={18} color={colors.textMuted} />}
      </ProfileRow>
      <NoteQuote note={slot.note} />
      <DetailRow
        icon={Calendar}
        title={formatLocalDateTime(slot.startsAtLocal)}
        subtitle={`${slot.durationMinutes} min · ${formatStyleNames(slot.styles)}`}
      />
      <DetailRow
        icon={Hourglass}
        title={formatLocalDateTime(slot.applyByLocal)}
        subtitle="Application deadline, in venue time"
      />
      {Boolean(slot.priceNote) && (
        <DetailRow icon={Ticket} title={slot.priceNote} subtitle="What the audience pays" />
      )}
      <ReliabilityMark
        lateCancelCount={venue.lateCancelCount}
        agreementCount={venue.agreementCount}
      />
      {riderMatch && <RiderMatchSummary riderMatch={riderMatch} />}
      {children}
      {!venue.isHidden && <GenerateRiderButton bandId={bandId} venueId={venue.id} />}
    </Sheet>
  );
}
