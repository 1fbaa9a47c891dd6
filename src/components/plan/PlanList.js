import { useNavigation } from "@react-navigation/native";
import BellRing from "lucide-react-native/icons/bell-ring";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import useCurrentTime from "../../hooks/useCurrentTime";
import { usePlans } from "../../hooks/usePlans";
import { useRemindersQuery } from "../../hooks/useReminders";
import { buildPlanSections } from "../../utils/planSections";
import GigRow from "../gig/GigRow";
import EmptyResultView from "../ui/EmptyResultView";
import IconLabel from "../ui/IconLabel";
import PagedList from "../ui/PagedList";
import StatusPill from "../ui/StatusPill";
import OnNowCard from "./OnNowCard";

function renderRow({ item }) {
  return <GigRow gig={item.gig} trailing={<PlanStatus plan={item} />} />;
}

export default function PlanList() {
  const navigation = useNavigation();
  const { query, plans } = usePlans();
  const { onNowPlans, rows } = buildPlanSections(plans, useCurrentTime());
  const onNowCards = onNowPlans.map(({ gig }) => <OnNowCard key={gig.id} gig={gig} />);

  return (
    <PagedList
      query={{ ...query, data: query.data && { items: plans } }}
      header={onNowCards.length > 0 ? onNowCards : null}
      buildRows={() => rows}
      renderItem={renderRow}
      emptyView={
        <EmptyResultView
          icon={CalendarHeart}
          title="No plans yet — explore the map."
          message="Gigs you save appear here, and stay with you offline."
          action={{ label: "Explore the map", onPress: () => navigation.navigate("Map") }}
        />
      }
    />
  );
}

function PlanStatus({ plan }) {
  const { data: remindedGigIds = [] } = useRemindersQuery();
  if (plan.checkedInAt) {
    return <StatusPill label={`+${plan.gig.checkIn.points} points`} tone="success" />;
  }
  return remindedGigIds.includes(plan.gig.id) && <IconLabel icon={BellRing} label="Reminder set" />;
}
