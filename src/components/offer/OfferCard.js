import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { StyleSheet } from "react-native";
import useCurrentTime from "../../hooks/useCurrentTime";
import { describeDeadline } from "../../utils/bookingStatus";
import { formatLocal } from "../../utils/dateFormats";
import { formatDistance, formatFee } from "../../utils/numberFormats";
import VenueDateHeading from "../booking/VenueDateHeading";
import LateCancelPill from "../profile/LateCancelPill";
import RiderMatchSummary from "../rider/RiderMatchSummary";
import SlotDetailsHint from "../slot/SlotDetailsHint";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconLabel from "../ui/IconLabel";
import Row from "../ui/Row";
import StatusPill from "../ui/StatusPill";
import StyleTag from "../ui/StyleTag";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import SameDayNotice from "./SameDayNotice";

export default function OfferCard({ offer, bandId, isDeclining, onOpen, onApply, onDecline }) {
  const navigation = useNavigation();
  const nowMs = useCurrentTime();
  const { slot } = offer;

  return (
    <Card>
      <Touchable style={styles.summary} onPress={onOpen}>
        <VenueDateHeading
          venue={slot.venue}
          startsAtLocal={slot.startsAtLocal}
          feeLabel={formatFee(slot.feeOffered, slot.currency)}
        >
          <StyleTag styleId={offer.sharedStyle} />
          <IconLabel icon={Clock} label={formatLocal(slot.startsAtLocal, "time")} />
          <IconLabel icon={MapPin} label={formatDistance(offer.distanceKm)} />
          <IconLabel
            icon={ShieldCheck}
            label={`${slot.cancelNoticeDays} days’ cancellation notice`}
          />
          <LateCancelPill profile={slot.venue} />
        </VenueDateHeading>
        <RiderMatchSummary riderMatch={offer.riderMatch} />
        <Row gap={2}>
          <Text variant="caption" style={styles.growing}>
            {describeDeadline(slot, nowMs)}
          </Text>
          <SlotDetailsHint />
        </Row>
      </Touchable>
      {offer.sameDayGig && <SameDayNotice gig={offer.sameDayGig} />}
      {offer.isOwnVenue ? (
        <Row gap={12}>
          <StatusPill tone="info" label="Your venue" />
          <Button
            label="Publish own gig"
            variant="secondary"
            style={styles.growing}
            onPress={() =>
              navigation.navigate("GigEditor", { bandId, venueId: slot.venueId, slotId: slot.id })
            }
          />
        </Row>
      ) : (
        <Row>
          <Button
            label="Decline"
            variant="secondary"
            isBusy={isDeclining}
            style={styles.growing}
            onPress={onDecline}
          />
          <Button label="Apply" style={styles.growing} onPress={onApply} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 10 },
  growing: { flex: 1 },
});
