import { useNavigation } from "@react-navigation/native";
import CircleX from "lucide-react-native/icons/circle-x";
import FileText from "lucide-react-native/icons/file-text";
import Guitar from "lucide-react-native/icons/guitar";
import Store from "lucide-react-native/icons/store";
import { useState } from "react";
import { getOtherPartyName } from "../../utils/agreementText";
import RejectApplicationDialog from "../application/RejectApplicationDialog";
import WithdrawApplicationDialog from "../application/WithdrawApplicationDialog";
import BlockRow from "../block/BlockRow";
import DetailRow from "../ui/DetailRow";
import HeaderMenu from "../ui/HeaderMenu";
import ReportMessageRow from "./ReportMessageRow";

const CLOSING_ACTIONS = {
  band: { action: "withdraw", title: "Withdraw", Confirmation: WithdrawApplicationDialog },
  venue: { action: "reject", title: "Reject", Confirmation: RejectApplicationDialog },
};

export default function ThreadMenu({ application }) {
  return (
    <HeaderMenu label="More options" title="This booking">
      {(closeMenu) => <ThreadActions application={application} closeMenu={closeMenu} />}
    </HeaderMenu>
  );
}

function ThreadActions({ application, closeMenu }) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: agreementId, band, venue, viewerParty } = application.agreement;
  const { action, title, Confirmation } = CLOSING_ACTIONS[viewerParty];

  function openScreen(name, params) {
    closeMenu();
    navigation.navigate(name, params, { pop: true });
  }

  return (
    <>
      <DetailRow
        icon={FileText}
        title="Agreement"
        subtitle="Terms, signatures and PDF"
        onPress={() => openScreen("AgreementDetail", { agreementId })}
      />
      {viewerParty === "band" && !venue.isHidden && (
        <DetailRow
          icon={Store}
          title="Venue profile"
          subtitle={venue.name}
          onPress={() => openScreen("VenueProfile", { venueId: venue.id })}
        />
      )}
      {viewerParty === "venue" && !band.isHidden && (
        <DetailRow
          icon={Guitar}
          title="Band profile"
          subtitle={band.name}
          onPress={() => openScreen("BandProfile", { bandId: band.id })}
        />
      )}
      {application.allowedActions.includes(action) && (
        <DetailRow
          icon={CircleX}
          tone="danger"
          title={title}
          subtitle="End the negotiation without signing"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ReportMessageRow applicationId={application.id} onSent={closeMenu} />
      <BlockRow
        target={{ targetType: "application", targetId: application.id }}
        name={getOtherPartyName(application.agreement)}
        onChange={closeMenu}
      />
      {isConfirming && <Confirmation application={application} onClose={closeMenu} />}
    </>
  );
}
