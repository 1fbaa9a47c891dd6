import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import { useEffect, useRef, useState } from "react";
import { MAX_PLACE_QUERY_LENGTH } from "../../constants/apiLimits";
import useDebouncedSearchText from "../../hooks/useDebouncedSearchText";
import { usePlaceSearchQuery } from "../../hooks/usePlaces";
import { addRecentPlace, useRecentPlacesStore } from "../../stores/recentPlacesStore";
import { formatPlaceName } from "../../utils/placeFormats";
import Input from "../form/Input";
import PlaceListSkeleton from "../skeletons/PlaceListSkeleton";
import DetailRow from "../ui/DetailRow";
import EmptyResultView from "../ui/EmptyResultView";
import QueryView from "../ui/QueryView";
import SectionLabel from "../ui/SectionLabel";
import Sheet from "../ui/Sheet";

// The sheet finishes opening before the keyboard resizes it.
const FOCUS_DELAY_MS = 300;
const MIN_QUERY_LENGTH = 2;

/**
 * Searches towns and postcodes as the user types, ranking those near `origin` higher.
 * `children` and the recent areas show until then.
 */
export default function AreaSearchSheet({ title, origin, onSelect, onClose, children }) {
  const [text, setText] = useState("");
  const query = useDebouncedSearchText(text);
  const recentPlaces = useRecentPlacesStore((state) => state.places);
  const inputRef = useRef(null);

  useEffect(() => {
    const focusInput = () => inputRef.current?.focus({ preventScroll: true });
    const timeoutId = setTimeout(focusInput, FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function selectPlace(place) {
    addRecentPlace(place);
    onSelect(place);
  }

  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      <Input
        ref={inputRef}
        icon={Search}
        aria-label="Town or postcode"
        placeholder="Town or postcode"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_PLACE_QUERY_LENGTH}
        onChangeText={setText}
      />
      {query.length >= MIN_QUERY_LENGTH ? (
        <SearchResults query={query} origin={origin} onSelect={selectPlace} />
      ) : (
        <>
          {children}
          {recentPlaces.length > 0 && <SectionLabel>Recent</SectionLabel>}
          <PlaceRows places={recentPlaces} icon={Clock} onSelect={selectPlace} />
        </>
      )}
    </Sheet>
  );
}

function SearchResults({ query, origin, onSelect }) {
  return (
    <QueryView query={usePlaceSearchQuery(query, origin)} skeleton={<PlaceListSkeleton />}>
      {({ items }) =>
        items.length > 0 ? (
          <PlaceRows places={items} icon={MapPin} onSelect={onSelect} />
        ) : (
          <EmptyResultView
            icon={SearchX}
            title="No matching area"
            message="Check the spelling, or try the nearest larger town."
          />
        )
      }
    </QueryView>
  );
}

function PlaceRows({ places, icon, onSelect }) {
  return places.map((place, index) => (
    <DetailRow
      key={index}
      icon={icon}
      title={formatPlaceName(place)}
      subtitle={[place.postcode && place.region, place.countryName].filter(Boolean).join(", ")}
      onPress={() => onSelect(place)}
    />
  ));
}
