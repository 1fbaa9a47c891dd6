import ChevronRight from "lucide-react-native/icons/chevron-right";
import { colors } from "../../constants/theme";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** Marks a card that opens SlotDetailSheet. */
export default function SlotDetailsHint({ style }) {
  return (
    <Row gap={2} style={style}>
      <Text variant="captionStrong" color={colors.primary}>
        Details and rider
      </Text>
      <ChevronRight size={14} color={colors.primary} />
    </Row>
  );
}
