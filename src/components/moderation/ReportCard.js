import User from "lucide-react-native/icons/user";
import { StyleSheet, View } from "react-native";
import { getReportReasonName } from "../../constants/reportReasons";
import { formatInstantDateTime } from "../../utils/dateFormats";
import Button from "../ui/Button";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import NoteQuote from "../ui/NoteQuote";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import StatusPill from "../ui/StatusPill";
import Text from "../ui/Text";
import ReportedContent from "./ReportedContent";
import { MODERATION_ACTIONS } from "./moderationActions";

/** @param {{report: import("../../lib/apiTypes").ModerationReport}} props */
export default function ReportCard({ report, onDismiss, onUphold }) {
  const { author } = report;
  return (
    <Card>
      <Row wraps style={styles.heading}>
        <StatusPill label={getReportReasonName(report.reason)} tone="warning" />
        <Text variant="caption">{formatInstantDateTime(report.createdAt)}</Text>
      </Row>
      <ReportedContent report={report} />
      {author && (
        <DetailRow
          icon={User}
          tone={author.state === "suspended" ? "danger" : "neutral"}
          title={`Posted by ${author.displayName}`}
          subtitle={author.state === "suspended" ? `${author.email} · suspended` : author.email}
        />
      )}
      {report.note !== "" && (
        <View style={styles.note}>
          <Text variant="overline">The reporter says</Text>
          <NoteQuote note={report.note} />
        </View>
      )}
      {report.state === "open" ? (
        <Row>
          <Button label="Dismiss" variant="secondary" style={styles.action} onPress={onDismiss} />
          <Button label="Take action" style={styles.action} onPress={onUphold} />
        </Row>
      ) : (
        <Notice
          tone="neutral"
          title={describeOutcome(report)}
          message={formatInstantDateTime(report.decidedAt)}
        />
      )}
    </Card>
  );
}

function describeOutcome({ state, appliedActions }) {
  if (state === "dismissed") return "Dismissed";
  return appliedActions.map((action) => MODERATION_ACTIONS[action].outcome).join(" · ");
}

const styles = StyleSheet.create({
  heading: { justifyContent: "space-between" },
  note: { gap: 6 },
  action: { flexGrow: 1 },
});
