import Ban from "lucide-react-native/icons/ban";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { useBlockStatusQuery } from "../../hooks/useBlocks";
import useMarkThreadRead from "../../hooks/useMarkThreadRead";
import ProposalDialogs from "../agreement/ProposalDialogs";
import UnblockButton from "../block/UnblockButton";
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
  const { id, agreement } = application;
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
        <ComposerOrNotice application={application} />
      </ScreenFooter>
      <ProposalDialogs
        request={dialogRequest}
        agreement={agreement}
        onClose={() => setDialogRequest(null)}
      />
    </>
  );
}

function describeClosure(closureReason, { unavailableParties }) {
  if (closureReason) return CLOSURE_MESSAGES[closureReason];
  return `This conversation is closed, because the ${unavailableParties[0]} is no longer available.`;
}

function ComposerOrNotice({ application: { id, agreement, closureReason } }) {
  const block = useBlockStatusQuery({ targetType: "application", targetId: id }).data?.block;
  if (!agreement.allowedActions.includes("message")) {
    return (
      <Notice tone="neutral" icon={Lock} message={describeClosure(closureReason, agreement)} />
    );
  }
  if (block) {
    return (
      <Notice tone="neutral" icon={Ban} message={`You blocked this ${block.profileType}.`}>
        <UnblockButton block={block} />
      </Notice>
    );
  }
  return <Composer applicationId={id} />;
}
