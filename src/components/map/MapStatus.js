import Layers from "lucide-react-native/icons/layers";
import LocateOff from "lucide-react-native/icons/locate-off";
import SearchX from "lucide-react-native/icons/search-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet } from "react-native";
import { shadows } from "../../constants/theme";
import { MAX_MAP_GIG_COUNT, useNearestGigTownQuery } from "../../hooks/useGigSearch";
import { clearFilters, hasActiveFilters, searchPlace } from "../../stores/mapStore";
import { calculateDistanceKm } from "../../utils/geography";
import { formatCount, formatDistance } from "../../utils/numberFormats";
import Button from "../ui/Button";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import Notice from "../ui/Notice";
import Row from "../ui/Row";

/** Says why the map shows no gigs or not all of them, and offers the next step. */
export default function MapStatus({ search, nearMe, onChooseArea }) {
  const { data, error, isShowingOtherResults } = search;
  const chooseArea = { label: "Choose an area", onPress: onChooseArea };

  // Offline, the banner alone explains results that match the filters.
  if (error && (!error.isUnreachable || !data || isShowingOtherResults)) {
    return (
      <StatusCard
        icon={TriangleAlert}
        tone="danger"
        title={data ? "Showing earlier results" : "The gigs didn't load"}
        subtitle={error.message}
        actions={[
          { label: "Try again", isBusy: search.isFetching, onPress: () => search.refetch() },
        ]}
      />
    );
  }
  if (nearMe.locationError?.code === "position_unavailable") {
    return (
      <StatusCard
        icon={LocateOff}
        tone="warning"
        title="Where are you?"
        subtitle={nearMe.locationError.message}
        actions={[chooseArea, { label: "Stay here", onPress: nearMe.clearError }]}
      />
    );
  }
  if (!data || isShowingOtherResults) return null;
  if (data.totalCount === 0) return <EmptyAreaCard results={data} fallbackAction={chooseArea} />;
  if (search.hasNextPage && data.items.length >= MAX_MAP_GIG_COUNT) {
    const pinnedGigs = formatCount(data.items.length, "gig");
    return (
      <Notice icon={Layers} message={`The map shows the next ${pinnedGigs}. The list has all.`} />
    );
  }
  return null;
}

function EmptyAreaCard({ results: { filters, radiusKm }, fallbackAction }) {
  const town = useNearestGigTownQuery(filters).data?.town;
  const isFiltered = hasActiveFilters(filters);
  const actions = [
    town ? { label: `Go to ${town.name}`, onPress: () => searchPlace(town) } : fallbackAction,
    ...(isFiltered ? [{ label: "Clear filters", onPress: clearFilters }] : []),
  ];

  return (
    <StatusCard
      icon={SearchX}
      title={`No ${isFiltered ? "matches" : "gigs"} within ${formatDistance(radiusKm)}`}
      subtitle={
        town
          ? `The nearest is ${formatDistance(calculateDistanceKm(filters.area, town))} away.`
          : "Try another area, or check back soon."
      }
      actions={actions}
    />
  );
}

function StatusCard({ actions, ...rowProps }) {
  return (
    <Card aria-live="polite" style={styles.card}>
      <DetailRow {...rowProps} />
      <Row wraps>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            variant={index === 0 ? "primary" : "secondary"}
            style={styles.action}
            {...action}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 0, boxShadow: shadows.floating },
  action: { flexGrow: 1, flexShrink: 1 },
});
