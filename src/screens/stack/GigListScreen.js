import SearchX from "lucide-react-native/icons/search-x";
import GigRow from "../../components/gig/GigRow";
import StyleChips from "../../components/map/StyleChips";
import WhenFilter from "../../components/map/WhenFilter";
import EmptyResultView from "../../components/ui/EmptyResultView";
import PagedList from "../../components/ui/PagedList";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import StyleTag from "../../components/ui/StyleTag";
import useCurrentTime from "../../hooks/useCurrentTime";
import { useGigSearch } from "../../hooks/useGigSearch";
import { useAreaName } from "../../hooks/usePlaces";
import { useDistanceKm } from "../../hooks/useUserPosition";
import { clearFilters, hasActiveFilters } from "../../stores/mapStore";
import { formatLocal } from "../../utils/dateFormats";
import { formatGigDate, getGigPhase } from "../../utils/gigTiming";
import { formatCount, formatDistance } from "../../utils/numberFormats";
import { insertSectionLabels } from "../../utils/sectionRows";

/** The section label gives the day, so the row gives the time and the distance. */
function ResultRow({ gig }) {
  const isOnNow = getGigPhase(gig, useCurrentTime()) === "onNow";
  const distanceKm = useDistanceKm(gig);
  const time = isOnNow ? "On now" : formatLocal(gig.startsAtLocal, "time");
  const overline = distanceKm === null ? time : `${time} · ${formatDistance(distanceKm)} away`;
  return <GigRow gig={gig} overline={overline} trailing={<StyleTag styleId={gig.style} />} />;
}

function renderRow({ item }) {
  return <ResultRow gig={item} />;
}

/** The map's results as a list. */
export default function GigListScreen({ navigation }) {
  const search = useGigSearch();
  const { data, filters } = search;
  const areaName = useAreaName(filters.area);
  const nowMs = useCurrentTime();
  const getDayLabel = (gig) => formatGigDate(gig, nowMs, "longDate");
  const emptyAction = hasActiveFilters(filters)
    ? { label: "Clear filters", onPress: clearFilters }
    : { label: "Back to the map", onPress: () => navigation.goBack() };

  return (
    <Screen>
      <ScreenHeader
        title={data ? formatCount(data.totalCount, "gig") : "Gigs"}
        subtitle={data ? `${areaName} · ${formatDistance(data.radiusKm)}` : areaName}
      >
        <WhenFilter filters={filters} />
      </ScreenHeader>
      <StyleChips search={search} />
      <PagedList
        key={JSON.stringify(data?.filters)}
        query={search}
        buildRows={(gigs) => insertSectionLabels(gigs, getDayLabel)}
        renderItem={renderRow}
        emptyView={
          <EmptyResultView
            icon={SearchX}
            title="No gigs to list"
            message="Try another day, style or area."
            action={emptyAction}
          />
        }
      />
    </Screen>
  );
}
