import Calendar from "lucide-react-native/icons/calendar";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import useCurrentTime from "../../hooks/useCurrentTime";
import { formatNotice, isCurrentAgreement, isPastCancelDeadline } from "../../utils/agreementText";
import { formatLocal, formatLocalDateTime, formatRecordTime } from "../../utils/dateFormats";
import { formatFee } from "../../utils/numberFormats";
import DetailRow from "../ui/DetailRow";
import Row from "../ui/Row";
import Text from "../ui/Text";

function formatTerms({ dateLocal, fee, cancelNoticeDays }, currency, nowMs) {
  const isThisYear = dateLocal.startsWith(String(new Date(nowMs).getFullYear()));
  return {
    fee: formatFee(fee, currency),
    date: isThisYear ? formatLocalDateTime(dateLocal) : formatRecordTime(dateLocal),
    notice: `${cancelNoticeDays} days`,
  };
}

function describeDeadline({ cancelDeadlineLocal }, { isBinding, isLate }) {
  const deadline = `${formatLocal(cancelDeadlineLocal, "monthDay")}, ${formatLocal(cancelDeadlineLocal, "time")}`;
  if (!isBinding) return `Deadline: ${deadline}`;
  return isLate
    ? `Cancelling now leaves a mark. The deadline was ${deadline}.`
    : `No mark if cancelled by ${deadline}`;
}

/** The fee, date and notice. With `showsChanges`, a changed term is followed by its old value. */
export default function ProposalTerms({ agreement, proposal, showsChanges = false }) {
  const nowMs = useCurrentTime();
  const terms = formatTerms(proposal, proposal.currency, nowMs);
  const previousTerms = formatTerms(proposal.previousTerms ?? proposal, proposal.currency, nowMs);
  const isBinding = isCurrentAgreement(agreement) && !agreement.isNoticeWaived;
  const isLate = isBinding && isPastCancelDeadline(proposal, nowMs);

  function renderPreviousValue(name, variant) {
    if (!showsChanges || previousTerms[name] === terms[name]) return null;
    return (
      <Text variant={variant} aria-label={`was ${previousTerms[name]}`} style={styles.previous}>
        {previousTerms[name]}
      </Text>
    );
  }

  return (
    <>
      <Row wraps gap={6} style={styles.values}>
        <Text variant="display">{terms.fee}</Text>
        {renderPreviousValue("fee", "bodyLarge")}
        <Text variant="caption" style={styles.commission}>
          No commission
        </Text>
      </Row>
      <DetailRow
        icon={Calendar}
        subtitle={`Venue time · ${agreement.durationMinutes} min`}
        title={
          <Row wraps gap={6} style={styles.values}>
            <Text variant="subheading">{terms.date}</Text>
            {renderPreviousValue("date", "caption")}
          </Row>
        }
      />
      <DetailRow
        icon={isLate ? ShieldAlert : ShieldCheck}
        tone={isLate ? "warning" : "success"}
        subtitle={describeDeadline(proposal, { isBinding, isLate })}
        title={
          <Row wraps gap={6} style={styles.values}>
            <Text variant="subheading">{formatNotice(proposal.cancelNoticeDays)}</Text>
            {renderPreviousValue("notice", "caption")}
          </Row>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  values: { alignItems: "baseline" },
  previous: { color: colors.textMuted, textDecorationLine: "line-through" },
  commission: { marginLeft: "auto" },
});
