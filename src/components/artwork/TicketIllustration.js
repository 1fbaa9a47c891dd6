import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import { StyleSheet, View } from "react-native";
import { Line, Svg } from "react-native-svg";
import { colors, radii, shadows, stylePalettes } from "../../constants/theme";
import Row from "../ui/Row";
import Artwork from "./Artwork";

const TICKET_HEIGHT = 104;

export default function TicketIllustration() {
  return (
    <View>
      <Ticket seed="back ticket" styleId="pop" style={styles.backTicket} />
      <Ticket seed="second ticket" styleId="electronic" style={styles.frontTicket} />
    </View>
  );
}

function Ticket({ seed, styleId, style }) {
  return (
    <Row gap={12} style={[styles.ticket, style]}>
      <Artwork seed={seed} styleId={styleId} style={styles.artwork} />
      <Svg width={2} height={TICKET_HEIGHT}>
        <Line
          x1={1}
          x2={1}
          y2={TICKET_HEIGHT}
          stroke={colors.borderStrong}
          strokeWidth={2}
          strokeDasharray="4 6"
        />
      </Svg>
      <CalendarHeart size={28} color={stylePalettes[styleId].base} />
    </Row>
  );
}

const styles = StyleSheet.create({
  ticket: {
    paddingLeft: 8,
    paddingRight: 16,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  artwork: { width: 148, height: TICKET_HEIGHT - 16, borderRadius: radii.nested },
  backTicket: { transform: [{ translateX: 14 }, { rotate: "7deg" }] },
  frontTicket: { marginTop: -52, transform: [{ translateX: -10 }, { rotate: "-6deg" }] },
});
