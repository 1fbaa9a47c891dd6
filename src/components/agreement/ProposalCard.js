import { useNavigation } from "@react-navigation/native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import MapPin from "lucide-react-native/icons/map-pin";
import Signature from "lucide-react-native/icons/signature";
import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import useScreenSize from "../../hooks/useScreenSize";
import useShowGigOnMap from "../../hooks/useShowGigOnMap";
import {
  PARTY_LABELS,
  describeCancellation,
  describeProposalSource,
  getAgreementStatus,
  getOtherParty,
  hasSigned,
} from "../../utils/agreementText";
import ReopenSlotButton from "../slot/ReopenSlotButton";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconLabel from "../ui/IconLabel";
import NoteQuote from "../ui/NoteQuote";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import StatusPill from "../ui/StatusPill";
import Text from "../ui/Text";
import ProposalTerms from "./ProposalTerms";

/**
 * The latest proposal, with the agreement's state and next actions. `onRequest` receives the
 * `request` for a ProposalDialogs, which stays mounted when a new proposal replaces this card.
 */
export default function ProposalCard({ agreement, proposal, onRequest, style }) {
  const isPending = agreement.state === "pending_signatures";
  return (
    <Card style={[isPending && styles.pendingCard, style]}>
      <Row>
        <Text role="heading" variant="overline" style={styles.title}>
          Proposal {proposal.version} · {describeProposalSource(proposal)}
        </Text>
        <StatusPill {...getAgreementStatus(agreement)} />
      </Row>
      <ProposalTerms agreement={agreement} proposal={proposal} showsChanges={isPending} />
      {isPending && (
        <Row wraps style={styles.signatures}>
          <SignatureMark agreement={agreement} party={getOtherParty(agreement)} />
          <SignatureMark agreement={agreement} party={agreement.viewerParty} />
        </Row>
      )}
      {agreement.cancelledByParty && (
        <Notice tone="danger" icon={CalendarX} message={describeCancellation(agreement)} />
      )}
      <NoteQuote note={agreement.cancelReason} />
      <ProposalActions agreement={agreement} proposal={proposal} onRequest={onRequest} />
    </Card>
  );
}

function SignatureMark({ agreement, party }) {
  const isViewer = party === agreement.viewerParty;
  if (hasSigned(agreement, party)) {
    const label = `${isViewer ? "You" : PARTY_LABELS[party]} signed`;
    return <IconLabel icon={CircleCheck} variant="label" color={colors.primary} label={label} />;
  }
  const label = `${isViewer ? "Your" : "Their"} signature`;
  return <IconLabel icon={CircleDashed} variant="label" label={label} />;
}

function ProposalActions({ agreement, proposal, onRequest }) {
  const navigation = useNavigation();
  const showGigOnMap = useShowGigOnMap();
  const { isNarrow } = useScreenSize();
  const { allowedActions, viewerParty } = agreement;
  const isOwnCounter = proposal.version > 1 && proposal.authorParty === viewerParty;

  if (agreement.state === "active") {
    if (!agreement.gigId) {
      return <Notice tone="warning" message="A moderator took this gig off the map." />;
    }
    return (
      <Button
        label="See it on the map"
        icon={MapPin}
        onPress={() => showGigOnMap(agreement.gigId)}
      />
    );
  }
  if (allowedActions.includes("reopen")) {
    return (
      <ReopenSlotButton
        slotId={agreement.slotId}
        onReopened={(slot) => navigation.navigate("SlotApplications", { slotId: slot.id })}
      />
    );
  }
  if (!allowedActions.includes("counter")) return null;
  return (
    <Row wraps>
      <Button
        label="Counter"
        variant="secondary"
        style={styles.action}
        onPress={() => onRequest({ action: "counter", proposal })}
      />
      {allowedActions.includes("sign") && (
        <Button
          label={isOwnCounter ? "Sign your terms" : "Accept and sign"}
          icon={isNarrow ? null : Signature}
          style={styles.action}
          onPress={() => onRequest({ action: "sign", proposal })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  pendingCard: { borderColor: colors.accent },
  title: { flex: 1 },
  signatures: {
    justifyContent: "space-between",
    paddingTop: 12,
    paddingBottom: 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  action: { flexGrow: 1, paddingHorizontal: 10 },
});
