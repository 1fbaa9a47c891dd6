import { StyleSheet, View } from "react-native";
import { colors, radii, tones } from "../../constants/theme";
import Card from "../ui/Card";
import IconSquare from "../ui/IconSquare";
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
        <Text variant="subheading" color={isUnread ? colors.textStrong : colors.textBody}>
          {title}
        </Text>
        <Text>{body}</Text>
        <Text variant="caption" color={isUnread && colors.primary} style={styles.time}>
          {timeLabel}
        </Text>
      </View>
      <View style={[styles.dot, isUnread && styles.unreadDot]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  unreadCard: { borderColor: tones.success.border },
  text: { flex: 1, gap: 2 },
  time: { marginTop: 4 },
  dot: { width: 10, height: 10, marginTop: 6, marginLeft: -4, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.accent },
});
