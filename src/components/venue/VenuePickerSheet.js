import Store from "lucide-react-native/icons/store";
import { useState } from "react";
import { useVenueSearchQuery } from "../../hooks/useVenues";
import PlaceListSkeleton from "../skeletons/PlaceListSkeleton";
import EmptyResultView from "../ui/EmptyResultView";
import QueryView from "../ui/QueryView";
import Sheet from "../ui/Sheet";
import TextButton from "../ui/TextButton";
import VenueRow from "./VenueRow";
import VenueSearchInput from "./VenueSearchInput";

export default function VenuePickerSheet({ onSelect, onUnlistedPlace, onClose }) {
  const [text, setText] = useState("");
  const query = useVenueSearchQuery(text);

  function renderResults({ items }) {
    if (items.length === 0) {
      return (
        <EmptyResultView
          icon={Store}
          title={text.trim() ? "No venue by that name" : "Search by name"}
          message="If the place isn't on Earshot, name it and mark it on the map."
          action={{ label: "Mark it on the map", onPress: () => onUnlistedPlace(text.trim()) }}
        />
      );
    }
    return items.map((venue) => (
      <VenueRow key={venue.id} venue={venue} onPress={() => onSelect(venue)} />
    ));
  }

  return (
    <Sheet title="Choose a venue" isFullHeight onClose={onClose}>
      <VenueSearchInput value={text} onChangeText={setText} />
      <QueryView query={query} skeleton={<PlaceListSkeleton />}>
        {renderResults}
      </QueryView>
      {query.hasNextPage && <TextButton label="Show more" onPress={() => query.fetchNextPage()} />}
    </Sheet>
  );
}
