import { useNavigation } from "@react-navigation/native";
import Calendar from "lucide-react-native/icons/calendar";
import MapPin from "lucide-react-native/icons/map-pin";
import Ticket from "lucide-react-native/icons/ticket";
import { StyleSheet, View } from "react-native";
import { useDistanceKm } from "../../hooks/useUserPosition";
import { openDirections } from "../../services/externalApps";
import { formatInstant, formatLocal } from "../../utils/dateFormats";
import { formatDistance } from "../../utils/numberFormats";
import ReminderButton from "../plan/ReminderButton";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import Row from "../ui/Row";
import TextButton from "../ui/TextButton";
import Touchable from "../ui/Touchable";
import VenueName from "../ui/VenueName";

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
      <Row gap={12}>
        <View style={styles.place}>
          <PlaceRow gig={gig} />
        </View>
        <TextButton
          label="Directions"
          onPress={() => openDirections({ lat: gig.lat, lng: gig.lng, name: gig.placeName })}
        />
      </Row>
      <DetailRow
        icon={Ticket}
        title={gig.priceNote || "No price listed"}
        subtitle={SOURCE_LABELS[gig.source]}
      />
    </Card>
  );
}

function PlaceRow({ gig }) {
  const navigation = useNavigation();
  const distanceKm = useDistanceKm(gig);
  const details = [gig.venue?.address, distanceKm !== null && `${formatDistance(distanceKm)} away`];
  const row = (
    <DetailRow
      icon={MapPin}
      title={<VenueName name={gig.placeName} isVerified={gig.venueVerified} numberOfLines={4} />}
      subtitle={details.filter(Boolean).join(" · ")}
    />
  );

  // `venue` is null for a removed venue, and undefined in a GigSummary.
  if (gig.venueId === null || gig.venue === null) return row;
  return (
    <Touchable
      role="link"
      accessibilityHint="Opens the venue's profile"
      onPress={() => navigation.push("VenueProfile", { venueId: gig.venueId })}
    >
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1 },
});
