import CheckCheck from "lucide-react-native/icons/check-check";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useEffect, useState } from "react";
import AlertSettingRow from "../../components/notification/AlertSettingRow";
import EmailSettingRow from "../../components/notification/EmailSettingRow";
import InboxList from "../../components/notification/InboxList";
import IconButton from "../../components/ui/IconButton";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import Sheet from "../../components/ui/Sheet";
import {
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useUnreadNotificationCount,
} from "../../hooks/useNotifications";
import { openNotificationScreen } from "../../navigation/notificationRoutes";

/** The link in an email carries a `notificationId`, which opens that notification's screen. */
export default function InboxScreen({ navigation, route }) {
  const linkedNotificationId = route.params?.notificationId;
  const unreadCount = useUnreadNotificationCount();
  const { mutate: markRead } = useMarkNotificationReadMutation();
  const { mutate: markAllRead } = useMarkAllNotificationsReadMutation();
  const [areSettingsOpen, setAreSettingsOpen] = useState(false);

  useEffect(() => {
    if (!linkedNotificationId) return;
    markRead(linkedNotificationId, {
      onSuccess: (notification) => openNotificationScreen(navigation, notification),
    });
  }, [linkedNotificationId, markRead, navigation]);

  return (
    <Screen>
      <ScreenHeader title="Inbox" subtitle={unreadCount > 0 && `${unreadCount} unread`}>
        {unreadCount > 0 && (
          <IconButton icon={CheckCheck} label="Mark all as read" onPress={() => markAllRead()} />
        )}
        <IconButton
          icon={SlidersHorizontal}
          label="Notification settings"
          onPress={() => setAreSettingsOpen(true)}
        />
      </ScreenHeader>
      <InboxList />
      {areSettingsOpen && (
        <Sheet title="How we reach you" onClose={() => setAreSettingsOpen(false)}>
          <AlertSettingRow />
          <EmailSettingRow />
        </Sheet>
      )}
    </Screen>
  );
}
