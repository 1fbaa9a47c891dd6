import PartyPopper from "lucide-react-native/icons/party-popper";
import Signature from "lucide-react-native/icons/signature";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../constants/theme";
import { useSignAgreementMutation } from "../../hooks/useAgreements";
import useShowGigOnMap from "../../hooks/useShowGigOnMap";
import { playErrorHaptic, playSuccessHaptic } from "../../services/haptics";
import { showToast } from "../../stores/toastStore";
import { getOtherParty, getOtherPartyName, hasSigned } from "../../utils/agreementText";
import { formatLocalDateTime } from "../../utils/dateFormats";
import ProfileArtwork from "../artwork/ProfileArtwork";
import Dialog from "../ui/Dialog";
import Notice from "../ui/Notice";
import ProposalTerms from "./ProposalTerms";

/** Confirms the exact terms. After the second signature, it leads to the gig on the map. */
export default function SignDialog({ agreement, proposal, onClose }) {
  const signAgreement = useSignAgreementMutation();
  const showGigOnMap = useShowGigOnMap();
  const otherPartyName = getOtherPartyName(agreement);

  function handleSuccess({ state }) {
    playSuccessHaptic();
    if (state === "active") return;
    showToast(`Signed. We'll tell you when ${otherPartyName} answers.`);
    onClose();
  }

  function handleError({ code, message }) {
    playErrorHaptic();
    if (code !== "stale_proposal") return;
    showToast(message, { tone: "warning" });
    onClose();
  }

  function submitSignature() {
    signAgreement.mutate(
      { agreementId: agreement.id, proposalId: proposal.id },
      { onSuccess: handleSuccess, onError: handleError },
    );
  }

  function showGig() {
    onClose();
    showGigOnMap(signAgreement.data.gigId);
  }

  if (signAgreement.data?.state === "active") {
    const { band, venue, startsAtLocal } = signAgreement.data;
    return (
      <Dialog
        icon={PartyPopper}
        title="It's booked"
        message={`${band.name} at ${venue.name} is on the map for ${formatLocalDateTime(startsAtLocal)}.`}
        confirmLabel="Show the gig"
        cancelLabel="Done"
        onConfirm={showGig}
        onCancel={onClose}
      >
        <ProfileArtwork profile={band} style={styles.poster} />
      </Dialog>
    );
  }

  return (
    <Dialog
      icon={Signature}
      title="Sign these terms?"
      message={
        hasSigned(agreement, getOtherParty(agreement))
          ? `${otherPartyName} signed, so your signature books the gig.`
          : `The gig is booked once ${otherPartyName} signs too.`
      }
      confirmLabel="Sign"
      isBusy={signAgreement.isPending}
      onConfirm={submitSignature}
      onCancel={onClose}
    >
      <View style={styles.terms}>
        <ProposalTerms agreement={agreement} proposal={proposal} />
      </View>
      {signAgreement.error && <Notice tone="danger" message={signAgreement.error.message} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  terms: { gap: 8, paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.border },
  poster: { height: 132, borderRadius: radii.nested },
});
