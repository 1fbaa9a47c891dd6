import CalendarDays from "lucide-react-native/icons/calendar-days";
import { StyleSheet, View } from "react-native";
import { sizes } from "../../constants/theme";
import { useUpcomingGigsQuery } from "../../hooks/useGigs";
import CardListSkeleton from "../skeletons/CardListSkeleton";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import Notice from "../ui/Notice";
import PagedList from "../ui/PagedList";
import StyleTag from "../ui/StyleTag";
import TextButton from "../ui/TextButton";
import GigRow from "./GigRow";
import TourDateRow from "./TourDateRow";

function renderBandGig({ item }) {
  return <TourDateRow gig={item} />;
}

function renderVenueGig({ item }) {
  return (
    <GigRow gig={item} caption={item.priceNote} trailing={<StyleTag styleId={item.style} />} />
  );
}

/** Scrolls `header` above the coming gigs of a band or a venue. */
export default function UpcomingGigList({ bandId, venueId, header, ...scrollProps }) {
  const query = useUpcomingGigsQuery({ bandId, venueId });

  return (
    <PagedList
      query={query}
      header={header}
      renderItem={bandId ? renderBandGig : renderVenueGig}
      skeleton={<CardListSkeleton rowCount={2} />}
      errorView={
        <View style={styles.error}>
          <Notice tone="danger" title="The gigs didn't load" message={query.error?.message}>
            <TextButton label="Try again" onPress={() => query.refetch()} />
          </Notice>
        </View>
      }
      emptyView={
        <Card>
          <DetailRow
            icon={CalendarDays}
            tone="neutral"
            title="No gigs coming up"
            subtitle="New dates appear here as soon as they're booked."
          />
        </Card>
      }
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  error: { padding: sizes.gutter },
});
