import { getApplicationStatus } from "../../utils/bookingStatus";
import StatusPill from "../ui/StatusPill";

/** The application's status and its unread messages, for a wrapping row. */
export default function ApplicationPills({ application }) {
  return (
    <>
      <StatusPill {...getApplicationStatus(application)} />
      {application.unreadCount > 0 && (
        <StatusPill tone="danger" label={`${application.unreadCount} unread`} />
      )}
    </>
  );
}
