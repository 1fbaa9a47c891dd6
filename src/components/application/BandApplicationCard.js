import Banknote from "lucide-react-native/icons/banknote";
import Clock from "lucide-react-native/icons/clock";
import { StyleSheet } from "react-native";
import { colors } from "../../constants/theme";
import { formatLocal } from "../../utils/dateFormats";
import { formatFee } from "../../utils/numberFormats";
import VenueDateHeading from "../booking/VenueDateHeading";
import SlotDetailsHint from "../slot/SlotDetailsHint";
import Button from "../ui/Button";
import Card from "../ui/Card";
import IconLabel from "../ui/IconLabel";
import NoteQuote from "../ui/NoteQuote";
import Row from "../ui/Row";
import Text from "../ui/Text";
import TextButton from "../ui/TextButton";
import Touchable from "../ui/Touchable";
import ApplicationPills from "./ApplicationPills";
import ThreadButton from "./ThreadButton";

/** Shows the latest negotiated date and fee, or else the slot's date and the asking fee. */
export default function BandApplicationCard({ application, onOpen, onWithdraw }) {
  const { slot, agreement, askingFee, currency } = application;
  const { startsAtLocal } = agreement ?? slot;
  const canWithdraw = application.allowedActions.includes("withdraw");

  return (
    <Card>
      <Touchable onPress={onOpen}>
        <VenueDateHeading
          venue={slot.venue}
          startsAtLocal={startsAtLocal}
          feeLabel={formatFee(agreement?.fee ?? askingFee, currency)}
          isMuted={application.closureReason !== null}
        >
          <IconLabel icon={Clock} label={formatLocal(startsAtLocal, "time")} />
          <IconLabel icon={Banknote} label={`${formatFee(slot.feeOffered, currency)} offered`} />
        </VenueDateHeading>
        <Row wraps gap={6} style={styles.pills}>
          <ApplicationPills application={application} />
          <SlotDetailsHint style={styles.hint} />
        </Row>
      </Touchable>
      {application.state === "sent" && <NoteQuote note={application.note} numberOfLines={3} />}
      {agreement && (
        <Row wraps>
          {canWithdraw && (
            <Button
              label="Withdraw"
              variant="secondary"
              style={styles.action}
              onPress={onWithdraw}
            />
          )}
          <ThreadButton application={application} style={styles.action} />
        </Row>
      )}
      {!agreement && canWithdraw && (
        <Row style={styles.footer}>
          <Text variant="caption" style={styles.footerText}>
            Waiting for the venue to answer
          </Text>
          <TextButton label="Withdraw" color={colors.danger} onPress={onWithdraw} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pills: { marginTop: 10 },
  hint: { marginLeft: "auto" },
  action: { flexGrow: 1 },
  footer: { marginBottom: -14, borderTopWidth: 1, borderTopColor: colors.border },
  footerText: { flex: 1 },
});
