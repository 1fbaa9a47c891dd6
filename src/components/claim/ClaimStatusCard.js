import { useNavigation } from "@react-navigation/native";
import Button from "../ui/Button";
import ClaimStatusPanel from "./ClaimStatusPanel";

const ACTION_LABELS = {
  unclaimed: "Send proof",
  pending: "View claim",
  rejected: "Send new proof",
  owned_by_other: "View claim",
};

/** The status of an unsettled claim, with a link to it. It renders nothing for the owner. */
export default function ClaimStatusCard({ venue }) {
  const navigation = useNavigation();
  if (venue.claimStatus === "verified") return null;
  return (
    <ClaimStatusPanel venue={venue}>
      <Button
        label={ACTION_LABELS[venue.claimStatus]}
        variant="secondary"
        onPress={() => navigation.navigate("VenueClaim", { venueId: venue.id })}
      />
    </ClaimStatusPanel>
  );
}
