import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTimelineQuery } from "../../hooks/useNegotiations";
import { useUserId } from "../../stores/authStore";
import { formatInstantDateTime } from "../../utils/dateFormats";
import ReportPickerRow from "../report/ReportPickerRow";

/** Offers the other party's messages that the thread has loaded, newest first. */
export default function ReportMessageRow({ applicationId, onSent }) {
  const userId = useUserId();
  const entries = useTimelineQuery(applicationId).data?.items ?? [];
  const targets = entries
    .map((entry) => entry.message)
    .filter((message) => message && message.senderId !== userId && !message.removedAt)
    .map(({ id, body, sentAt }) => ({ id, name: body, caption: formatInstantDateTime(sentAt) }));
  return (
    <ReportPickerRow
      targetType="message"
      targetIcon={MessageCircle}
      targets={targets}
      onSent={onSent}
    />
  );
}
