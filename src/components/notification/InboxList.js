import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import useCurrentTime from "../../hooks/useCurrentTime";
import {
  useMarkNotificationReadMutation,
  useNotificationsQuery,
} from "../../hooks/useNotifications";
import { openNotificationScreen } from "../../navigation/notificationRoutes";
import { buildInboxRows } from "../../utils/inboxRows";
import EmptyResultView from "../ui/EmptyResultView";
import PagedList from "../ui/PagedList";
import InboxRow from "./InboxRow";

export default function InboxList() {
  const navigation = useNavigation();
  const query = useNotificationsQuery();
  const { mutate: markRead } = useMarkNotificationReadMutation();
  const nowMs = useCurrentTime();

  function openNotification(notification) {
    if (notification.readAt === null) markRead(notification.id);
    openNotificationScreen(navigation, notification);
  }

  function renderRow({ item: { notification, timeLabel } }) {
    return (
      <InboxRow
        notification={notification}
        timeLabel={timeLabel}
        onPress={() => openNotification(notification)}
      />
    );
  }

  return (
    <PagedList
      query={query}
      buildRows={(notifications) => buildInboxRows(notifications, nowMs)}
      renderItem={renderRow}
      emptyView={
        <EmptyResultView
          icon={Bell}
          title="Nothing here yet"
          message="Follow a band or plan a gig, and we'll tell you what's new. Offers and booking news land here too."
          action={{
            label: "Explore the map",
            onPress: () => navigation.popTo("Tabs", { screen: "Map" }),
          }}
        />
      }
    />
  );
}
