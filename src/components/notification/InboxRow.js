import { StyleSheet, View } from "react-native";
import { colors, radii, tones } from "../../constants/theme";
import Card from "../ui/Card";
import IconSquare from "../ui/IconSquare";
import Row from "../ui/Row";
import Text from "../ui/Text";
import { getNotificationIcon } from "./notificationIcons";

export default function InboxRow({ notification, timeLabel, onPress }) {
  const { type, title, body, readAt } = notification;
  const isUnread = readAt === null;
  return (
    <Card
      aria-label={`${isUnread ? "Unread: " : ""}${title}. ${body} ${timeLabel}`}
      style={[styles.card, isUnread && styles.unreadCard]}
      onPress={onPress}
    >
      <IconSquare {...getNotificationIcon(type)} />
      <View style={styles.text}>
        <Row>
          <Text variant="overline" color={isUnread && colors.primary} style={styles.time}>
            {timeLabel}
          </Text>
          {isUnread && <View style={styles.unreadDot} />}
        </Row>
        <Text variant="subheading" color={isUnread ? colors.textStrong : colors.textBody}>
          {title}
        </Text>
        <Text>{body}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  unreadCard: { borderColor: tones.success.border },
  text: { flex: 1, gap: 2 },
  time: { flex: 1 },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.accent },
});
