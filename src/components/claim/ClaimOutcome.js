import { useNavigation } from "@react-navigation/native";
import BellRing from "lucide-react-native/icons/bell-ring";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Speaker from "lucide-react-native/icons/speaker";
import ReportRow from "../report/ReportRow";
import Button from "../ui/Button";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import ScreenFooter from "../ui/ScreenFooter";
import ScreenScrollView from "../ui/ScreenScrollView";
import SectionLabel from "../ui/SectionLabel";
import VenueRow from "../venue/VenueRow";
import ClaimStatusPanel from "./ClaimStatusPanel";
import ProofPreview from "./ProofPreview";
import WithdrawClaimButton from "./WithdrawClaimButton";

/** A venue that the user cannot claim: their claim is pending, or the venue has an owner. */
export default function ClaimOutcome({ venue, onRefresh }) {
  const navigation = useNavigation();
  const params = { venueId: venue.id };

  return (
    <>
      <ScreenScrollView onRefresh={onRefresh}>
        <ClaimStatusPanel venue={venue} />
        <Card>
          <VenueRow venue={venue} onPress={() => navigation.navigate("VenueProfile", params)} />
        </Card>
        {venue.claimStatus === "pending" && <PendingClaimDetails claim={venue.claim} />}
        {venue.claimStatus === "owned_by_other" && (
          <Card>
            <ReportRow targetType="venue" target={venue} subtitle="Tell us if it's really yours" />
          </Card>
        )}
        {venue.allowedActions.includes("edit") && (
          <>
            <SectionLabel>Next steps</SectionLabel>
            <Card>
              {venue.allowedActions.includes("publish_slot") && (
                <DetailRow
                  icon={CalendarPlus}
                  title="Publish a slot"
                  subtitle="Bands nearby apply with their fee"
                  onPress={() => navigation.navigate("SlotEditor", params)}
                />
              )}
              <DetailRow
                icon={Speaker}
                title="Add a photo and your gear"
                subtitle="Bands check it against their rider"
                onPress={() => navigation.push("VenueEditor", params)}
              />
            </Card>
          </>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {venue.claimStatus === "owned_by_other" ? (
          <Button label="Find another venue" onPress={() => navigation.popTo("VenueSearch")} />
        ) : (
          <Button
            label="Go to Bookings"
            onPress={() => navigation.popTo("Tabs", { screen: "Bookings", params })}
          />
        )}
      </ScreenFooter>
    </>
  );
}

function PendingClaimDetails({ claim }) {
  return (
    <Card>
      <DetailRow
        icon={BellRing}
        title="We'll tell you the decision"
        subtitle="It comes to your Earshot inbox"
      />
      <ProofPreview claim={claim} />
      <WithdrawClaimButton claimId={claim.id} />
    </Card>
  );
}
