import { useNavigation } from "@react-navigation/native";
import User from "lucide-react-native/icons/user";
import Users from "lucide-react-native/icons/users";
import { StyleSheet, View } from "react-native";
import { radii, tones } from "../../constants/theme";
import { formatInstantDateTime } from "../../utils/dateFormats";
import { formatCount } from "../../utils/numberFormats";
import ProofPreview from "../claim/ProofPreview";
import Button from "../ui/Button";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import IconLabel from "../ui/IconLabel";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import VenueRow from "../venue/VenueRow";

/** @param {{claim: import("../../lib/apiTypes").ModerationClaim}} props */
export default function ModerationClaimCard({ claim, onApprove, onReject }) {
  const navigation = useNavigation();
  return (
    <Card>
      <VenueRow
        venue={claim.venue}
        artworkSize={40}
        onPress={() => navigation.navigate("VenueProfile", { venueId: claim.venueId })}
      />
      <ClaimEvidence claim={claim} />
      {claim.canDecide ? (
        <Row>
          <Button label="Reject" variant="secondary" style={styles.action} onPress={onReject} />
          <Button label="Approve" style={styles.action} onPress={onApprove} />
        </Row>
      ) : (
        <Notice {...describeDecision(claim)} />
      )}
      {claim.state === "pending" && claim.rivalCount > 0 && (
        <View style={styles.rivals}>
          <IconLabel
            icon={Users}
            label={`${formatCount(claim.rivalCount, "rival claim")} for this venue`}
            color={tones.warning.text}
            variant="label"
          />
          {claim.rivals.map((rival) => (
            <ClaimEvidence key={rival.id} claim={rival} isCompact />
          ))}
        </View>
      )}
    </Card>
  );
}

function ClaimEvidence({ claim, isCompact }) {
  const { displayName, email } = claim.claimant;
  const details = [email, `Sent ${formatInstantDateTime(claim.createdAt)}`].filter(Boolean);
  return (
    <>
      <DetailRow icon={User} tone="neutral" title={displayName} subtitle={details.join("\n")} />
      <ProofPreview key={claim.id} claim={claim} isCompact={isCompact} />
    </>
  );
}

function describeDecision({ state, decidedAt, reason }) {
  if (state === "pending") return { message: "This is your claim, so another moderator decides." };
  const decisionTime = formatInstantDateTime(decidedAt);
  if (state === "approved") return { tone: "success", message: `Approved ${decisionTime}` };
  return { tone: "neutral", title: `Rejected ${decisionTime}`, message: reason };
}

const styles = StyleSheet.create({
  rivals: {
    gap: 8,
    padding: 12,
    borderRadius: radii.nested,
    borderWidth: 2,
    borderColor: tones.warning.border,
  },
  action: { flex: 1 },
});
