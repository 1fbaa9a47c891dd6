import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet } from "react-native";
import { colors, radii, shadows, sizes } from "../../constants/theme";
import { getAgreementStatus } from "../../utils/agreementText";
import { formatLocalDateTime } from "../../utils/dateFormats";
import { formatFee } from "../../utils/numberFormats";
import Row from "../ui/Row";
import StatusPill from "../ui/StatusPill";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** Floats over the timeline while the proposal card is out of view, and opens the agreement. */
export default function LatestTermsBar({ agreement }) {
  const navigation = useNavigation();
  const fee = formatFee(agreement.fee, agreement.currency);
  const status = getAgreementStatus(agreement);
  return (
    <Touchable
      aria-label={`Latest terms, ${fee}, ${status.label}`}
      style={styles.bar}
      onPress={() =>
        navigation.navigate("AgreementDetail", { agreementId: agreement.id }, { pop: true })
      }
    >
      <Row>
        <Text variant="figure">{fee}</Text>
        <Text variant="caption" numberOfLines={1} style={styles.date}>
          {formatLocalDateTime(agreement.startsAtLocal)}
        </Text>
        <StatusPill {...status} />
        <ChevronRight size={18} color={colors.textMuted} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    top: 8,
    left: sizes.gutter,
    right: sizes.gutter,
    minHeight: sizes.control,
    justifyContent: "center",
    paddingLeft: 16,
    paddingRight: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  date: { flex: 1 },
});
