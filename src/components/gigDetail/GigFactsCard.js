import { useNavigation } from "@react-navigation/native";
import Calendar from "lucide-react-native/icons/calendar";
import MapPin from "lucide-react-native/icons/map-pin";
import Ticket from "lucide-react-native/icons/ticket";
import { StyleSheet } from "react-native";
import { sizes } from "../../constants/theme";
import { useDistanceKm } from "../../hooks/useUserPosition";
import { openDirections } from "../../services/externalApps";
import { formatInstant, formatLocal } from "../../utils/dateFormats";
import { formatDistance } from "../../utils/numberFormats";
import ReminderButton from "../plan/ReminderButton";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import Text from "../ui/Text";
import TextButton from "../ui/TextButton";
import Touchable from "../ui/Touchable";
import VenueName from "../venue/VenueName";

const SOURCE_LABELS = { agreement: "Booked through Earshot", band: "Listed by the band" };

function formatStartTime(gig) {
  const venueTime = formatLocal(gig.startsAtLocal, "time");
  const phoneTime = formatInstant(gig.startsAt, "time");
  return venueTime === phoneTime ? venueTime : `${venueTime} venue time`;
}

export default function GigFactsCard({ gig, isUpcoming }) {
  return (
    <Card>
      <DetailRow
        icon={Calendar}
        title={formatLocal(gig.startsAtLocal, "longDate")}
        subtitle={formatStartTime(gig)}
      >
        {isUpcoming && <ReminderButton gig={gig} />}
      </DetailRow>
      <DetailRow icon={MapPin} title={<PlaceSummary gig={gig} />}>
        <TextButton
          label="Directions"
          onPress={() => openDirections({ lat: gig.lat, lng: gig.lng, name: gig.placeName })}
        />
      </DetailRow>
      <DetailRow
        icon={Ticket}
        title={gig.priceNote || "No price listed"}
        subtitle={SOURCE_LABELS[gig.source]}
      />
    </Card>
  );
}

function PlaceSummary({ gig }) {
  const navigation = useNavigation();
  const distanceKm = useDistanceKm(gig);
  const details = [gig.venue?.address, distanceKm !== null && `${formatDistance(distanceKm)} away`];
  const caption = details.filter(Boolean).join(" · ");
  const summary = (
    <>
      <VenueName name={gig.placeName} isVerified={gig.venueVerified} numberOfLines={4} />
      {caption !== "" && <Text variant="caption">{caption}</Text>}
    </>
  );

  // `venue` is null for a removed venue, and undefined in a GigSummary.
  if (gig.venueId === null || gig.venue === null) return summary;
  return (
    <Touchable
      role="link"
      style={styles.venueLink}
      accessibilityHint="Opens the venue's profile"
      onPress={() => navigation.push("VenueProfile", { venueId: gig.venueId })}
    >
      {summary}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  venueLink: { minHeight: sizes.touchTarget, justifyContent: "center" },
});
