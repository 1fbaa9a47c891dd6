import Signature from "lucide-react-native/icons/signature";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import { formatInstant, formatLocal } from "../../utils/dateFormats";
import { formatFee } from "../../utils/numberFormats";
import ProposalCard from "../agreement/ProposalCard";
import IconLabel from "../ui/IconLabel";
import Text from "../ui/Text";
import MessageRow from "./MessageRow";

/** Renders one row of `buildTimelineRows`. */
export default function TimelineRow({ row, agreement, onDialogRequest }) {
  const { proposal, signature } = row;
  switch (row.type) {
    case "message":
      return <MessageRow message={row.message} isOwn={row.isOwn} />;
    case "latestProposal":
      return (
        <ProposalCard
          agreement={agreement}
          proposal={proposal}
          style={styles.card}
          onRequest={onDialogRequest}
        />
      );
    case "replacedProposal":
      return (
        <Text variant="caption" style={styles.event}>
          Proposal {proposal.version} · {formatFee(proposal.fee, proposal.currency)} · replaced
        </Text>
      );
    case "signature":
      return (
        <View style={styles.event}>
          <IconLabel
            icon={Signature}
            color={colors.primary}
            label={describeSignature(signature, agreement)}
          />
        </View>
      );
    case "day":
      return (
        <Text role="heading" variant="overline" style={styles.event}>
          {formatLocal(row.date, "shortDate")}
        </Text>
      );
  }
}

function describeSignature({ party, proposalVersion, signedAt }, { viewerParty }) {
  const signer = party === viewerParty ? "You" : `The ${party}`;
  return `${signer} signed proposal ${proposalVersion} · ${formatInstant(signedAt, "time")}`;
}

const styles = StyleSheet.create({
  card: { marginVertical: 8 },
  event: { alignItems: "center", paddingVertical: 6, textAlign: "center" },
});
