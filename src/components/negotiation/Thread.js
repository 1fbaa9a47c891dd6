import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import useMarkThreadRead from "../../hooks/useMarkThreadRead";
import ProposalDialogs from "../agreement/ProposalDialogs";
import Notice from "../ui/Notice";
import ScreenFooter from "../ui/ScreenFooter";
import Composer from "./Composer";
import Timeline from "./Timeline";

const CLOSURE_MESSAGES = {
  rejected_by_venue: "The venue ended this negotiation.",
  withdrawn_by_band: "The band withdrew its application.",
  slot_filled: "Another band was booked for this date.",
  slot_withdrawn: "The venue withdrew this date.",
  slot_expired: "The date passed before both sides signed.",
};

export default function Thread({ application, timelineQuery }) {
  const { id, agreement, closureReason } = application;
  const [dialogRequest, setDialogRequest] = useState(null);
  useMarkThreadRead(id, timelineQuery.data.items[0]?.sequenceNumber);

  return (
    <>
      <Timeline
        application={application}
        query={timelineQuery}
        onDialogRequest={setDialogRequest}
      />
      <ScreenFooter>
        {agreement.allowedActions.includes("message") ? (
          <Composer applicationId={id} />
        ) : (
          <Notice tone="neutral" icon={Lock} message={CLOSURE_MESSAGES[closureReason]} />
        )}
      </ScreenFooter>
      <ProposalDialogs
        request={dialogRequest}
        agreement={agreement}
        onClose={() => setDialogRequest(null)}
      />
    </>
  );
}
