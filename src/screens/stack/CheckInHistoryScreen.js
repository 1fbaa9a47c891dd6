import TicketCheck from "lucide-react-native/icons/ticket-check";
import GigRow from "../../components/gig/GigRow";
import EmptyResultView from "../../components/ui/EmptyResultView";
import PagedList from "../../components/ui/PagedList";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import StatusPill from "../../components/ui/StatusPill";
import { useCheckInHistoryQuery } from "../../hooks/useCheckIns";
import { formatLocal } from "../../utils/dateFormats";
import { insertSectionLabels } from "../../utils/sectionRows";

function buildRows(checkIns) {
  return insertSectionLabels(checkIns, ({ gig }) => formatLocal(gig.startsAtLocal, "monthYear"));
}

function renderRow({ item }) {
  return (
    <GigRow
      gig={item.gig}
      trailing={<StatusPill label={`+${item.points} points`} tone="success" />}
    />
  );
}

export default function CheckInHistoryScreen({ navigation }) {
  const query = useCheckInHistoryQuery();
  return (
    <Screen>
      <ScreenHeader title="Check-in history" />
      <PagedList
        query={query}
        buildRows={buildRows}
        renderItem={renderRow}
        emptyView={
          <EmptyResultView
            icon={TicketCheck}
            title="No check-ins yet"
            message="Check in when you get to a gig, and earn your first badge."
            action={{
              label: "Find a gig",
              onPress: () => navigation.popTo("Tabs", { screen: "Map" }),
            }}
          />
        }
      />
    </Screen>
  );
}
