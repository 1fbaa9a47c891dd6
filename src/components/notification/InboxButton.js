import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import { useUnreadNotificationCount } from "../../hooks/useNotifications";
import { useUserId } from "../../stores/authStore";
import IconButton from "../ui/IconButton";

/** A header action with the unread count. A guest has no inbox, so it renders nothing. */
export default function InboxButton() {
  const navigation = useNavigation();
  const userId = useUserId();
  const unreadCount = useUnreadNotificationCount();
  if (!userId) return null;
  return (
    <IconButton
      icon={Bell}
      label={unreadCount ? `Inbox, ${unreadCount} unread` : "Inbox"}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate("Inbox")}
    />
  );
}
