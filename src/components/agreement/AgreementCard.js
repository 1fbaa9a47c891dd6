import { useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import {
  describeViewerRole,
  getAgreementStatus,
  getOtherPartyName,
} from "../../utils/agreementText";
import { formatLocal, formatLocalDateTime } from "../../utils/dateFormats";
import { formatFee } from "../../utils/numberFormats";
import Card from "../ui/Card";
import DateTile from "../ui/DateTile";
import IconLabel from "../ui/IconLabel";
import Row from "../ui/Row";
import StatusPill from "../ui/StatusPill";
import Text from "../ui/Text";

/** `showsOwnName` adds which of the user's bands or venues is a party. */
export default function AgreementCard({ agreement, showsOwnName }) {
  const navigation = useNavigation();
  const { id, state, startsAtLocal } = agreement;
  const name = getOtherPartyName(agreement);
  const fee = formatFee(agreement.fee, agreement.currency);
  const status = getAgreementStatus(agreement);

  return (
    <Card
      aria-label={[name, formatLocalDateTime(startsAtLocal), fee, status.label].join(", ")}
      onPress={() => navigation.navigate("AgreementDetail", { agreementId: id })}
    >
      <Row gap={12} style={styles.content}>
        <DateTile localDateTime={startsAtLocal} />
        <View style={styles.details}>
          <Row wraps style={styles.title}>
            <Text variant="subheading" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Text
              variant="heading"
              color={state === "cancelled" ? colors.textMuted : colors.primary}
            >
              {fee}
            </Text>
          </Row>
          {showsOwnName && (
            <Text variant="caption" numberOfLines={1}>
              {describeViewerRole(agreement)}
            </Text>
          )}
          <Row wraps style={styles.statusRow}>
            <IconLabel icon={Clock} label={formatLocal(startsAtLocal, "time")} />
            <StatusPill {...status} />
          </Row>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "flex-start" },
  details: { flex: 1, alignSelf: "center" },
  title: { alignItems: "flex-start" },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 124, marginTop: 2 },
  statusRow: { justifyContent: "space-between", marginTop: 4 },
});
