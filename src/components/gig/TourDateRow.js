import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import Ticket from "lucide-react-native/icons/ticket";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import { useDistanceKm } from "../../hooks/useUserPosition";
import { formatLocal } from "../../utils/dateFormats";
import { formatDistance } from "../../utils/numberFormats";
import Card from "../ui/Card";
import DateTile from "../ui/DateTile";
import IconLabel from "../ui/IconLabel";
import Row from "../ui/Row";
import VenueName from "../venue/VenueName";

/** A gig on its band's own profile, where the date and the place tell it from the others. */
export default function TourDateRow({ gig }) {
  const navigation = useNavigation();
  const distanceKm = useDistanceKm(gig);

  return (
    <Card style={styles.card} onPress={() => navigation.push("GigDetail", { gigId: gig.id })}>
      <DateTile localDateTime={gig.startsAtLocal} />
      <View style={styles.lines}>
        <VenueName name={gig.placeName} isVerified={gig.venueVerified} numberOfLines={2} />
        <Row wraps>
          <IconLabel icon={Clock} label={formatLocal(gig.startsAtLocal, "time")} />
          {distanceKm !== null && <IconLabel icon={MapPin} label={formatDistance(distanceKm)} />}
        </Row>
        {gig.priceNote !== "" && <IconLabel icon={Ticket} label={gig.priceNote} />}
      </View>
      <ChevronRight size={18} color={colors.textMuted} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: 12 },
  lines: { flex: 1, gap: 2 },
});
