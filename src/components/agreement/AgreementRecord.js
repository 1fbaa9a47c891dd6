import { useNavigation } from "@react-navigation/native";
import FileText from "lucide-react-native/icons/file-text";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import useSharePdfMutation from "../../hooks/useSharePdfMutation";
import { buildAgreementPdf } from "../../utils/agreementDocument";
import Button from "../ui/Button";
import Row from "../ui/Row";
import ScreenScrollView from "../ui/ScreenScrollView";
import SectionLabel from "../ui/SectionLabel";
import TextButton from "../ui/TextButton";
import CancelAgreementSheet from "./CancelAgreementSheet";
import ProposalCard from "./ProposalCard";
import ProposalDialogs from "./ProposalDialogs";
import ProposalHistoryCard from "./ProposalHistoryCard";
import SignatoryCard from "./SignatoryCard";

export default function AgreementRecord({ agreement, onRefresh }) {
  const navigation = useNavigation();
  const sharePdf = useSharePdfMutation(async () => buildAgreementPdf(agreement));
  const [dialogRequest, setDialogRequest] = useState(null);
  const [isCancelling, setIsCancelling] = useState(false);
  const { applicationId, proposals } = agreement;

  return (
    <>
      <ScreenScrollView onRefresh={onRefresh}>
        <ProposalCard
          agreement={agreement}
          proposal={proposals.at(-1)}
          onRequest={setDialogRequest}
        />
        <Row wraps>
          <Button
            label="Messages"
            icon={MessageCircle}
            variant="secondary"
            style={styles.action}
            onPress={() => navigation.navigate("Negotiation", { applicationId }, { pop: true })}
          />
          <Button
            label="Export PDF"
            icon={FileText}
            variant="secondary"
            isBusy={sharePdf.isPending}
            style={styles.action}
            onPress={() => sharePdf.mutate()}
          />
        </Row>
        <SectionLabel>Signatures</SectionLabel>
        <SignatoryCard agreement={agreement} />
        <SectionLabel>Proposals</SectionLabel>
        <ProposalHistoryCard proposals={proposals} />
        {agreement.allowedActions.includes("cancel") && (
          <TextButton
            label="Cancel agreement"
            color={colors.danger}
            onPress={() => setIsCancelling(true)}
          />
        )}
      </ScreenScrollView>
      <ProposalDialogs
        request={dialogRequest}
        agreement={agreement}
        onClose={() => setDialogRequest(null)}
      />
      {isCancelling && (
        <CancelAgreementSheet agreement={agreement} onClose={() => setIsCancelling(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
