import BadgeCheck from "lucide-react-native/icons/badge-check";
import { useState } from "react";
import ApproveClaimDialog from "../../components/moderation/ApproveClaimDialog";
import ModerationClaimCard from "../../components/moderation/ModerationClaimCard";
import RejectClaimSheet from "../../components/moderation/RejectClaimSheet";
import EmptyResultView from "../../components/ui/EmptyResultView";
import PagedList from "../../components/ui/PagedList";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import Segments from "../../components/ui/Segments";
import { useModerationClaimsQuery } from "../../hooks/useClaims";

const STATE_OPTIONS = [
  { value: "pending", label: "Waiting" },
  { value: "approved", label: "Approved" },
  { value: "rejected", label: "Rejected" },
];
const EMPTY_TEXTS = {
  pending: { title: "No claims waiting", message: "We'll tell you when one comes in." },
  approved: { title: "No approved claims", message: "Approved claims stay here for reference." },
  rejected: { title: "No rejected claims", message: "Rejected claims stay here with the reason." },
};

export default function ModerationClaimsScreen() {
  const [state, setState] = useState("pending");
  const [claimToApprove, setClaimToApprove] = useState(null);
  const [claimToReject, setClaimToReject] = useState(null);
  const query = useModerationClaimsQuery(state);

  return (
    <Screen>
      <ScreenHeader title="Venue claims" subtitle="Moderation" />
      <PagedList
        query={query}
        header={<Segments options={STATE_OPTIONS} value={state} onChange={setState} />}
        emptyView={<EmptyResultView icon={BadgeCheck} {...EMPTY_TEXTS[state]} />}
        renderItem={({ item: claim }) => (
          <ModerationClaimCard
            claim={claim}
            onApprove={() => setClaimToApprove(claim)}
            onReject={() => setClaimToReject(claim)}
          />
        )}
      />
      {claimToApprove && (
        <ApproveClaimDialog claim={claimToApprove} onClose={() => setClaimToApprove(null)} />
      )}
      {claimToReject && (
        <RejectClaimSheet claim={claimToReject} onClose={() => setClaimToReject(null)} />
      )}
    </Screen>
  );
}
