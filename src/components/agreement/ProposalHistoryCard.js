import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import { describeProposalSource, formatNotice } from "../../utils/agreementText";
import { formatLocalDateTime, formatRecordTime } from "../../utils/dateFormats";
import { formatFee } from "../../utils/numberFormats";
import Card from "../ui/Card";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** Every proposal of an agreement, newest first. */
export default function ProposalHistoryCard({ proposals }) {
  return (
    <Card>
      {[...proposals].reverse().map((proposal, index) => (
        <View key={proposal.id} accessible style={index > 0 && styles.separated}>
          <Row>
            <Text variant="label" style={styles.title}>
              {proposal.version}. {describeProposalSource(proposal)}
            </Text>
            <Text variant="figure" color={index === 0 ? colors.primary : colors.textMuted}>
              {formatFee(proposal.fee, proposal.currency)}
            </Text>
          </Row>
          <Text>
            {formatLocalDateTime(proposal.dateLocal)} · {formatNotice(proposal.cancelNoticeDays)}
          </Text>
          <Text variant="caption">Proposed {formatRecordTime(proposal.createdAtLocal)}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  separated: { paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.border },
  title: { flex: 1 },
});
