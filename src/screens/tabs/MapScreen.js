import { useIsFocused } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import AreaPicker from "../../components/map/AreaPicker";
import GigCardSheet from "../../components/map/GigCardSheet";
import GigMap from "../../components/map/GigMap";
import MapFooter from "../../components/map/MapFooter";
import MapHeader from "../../components/map/MapHeader";
import MapStatus from "../../components/map/MapStatus";
import NextGigsCarousel from "../../components/map/NextGigsCarousel";
import SearchAreaButton from "../../components/map/SearchAreaButton";
import Screen from "../../components/ui/Screen";
import { MAX_SHEET_HEIGHT_RATIO } from "../../constants/mapDefaults";
import useGigFocus from "../../hooks/useGigFocus";
import { MAX_MAP_GIG_COUNT, useGigSearch } from "../../hooks/useGigSearch";
import useLayoutSize from "../../hooks/useLayoutSize";
import useMapCamera from "../../hooks/useMapCamera";
import useNearMe from "../../hooks/useNearMe";
import useRemainingPages from "../../hooks/useRemainingPages";
import { clearSelection, useMapStore } from "../../stores/mapStore";
import { getPointId } from "../../utils/gigPins";

const NO_GIGS = [];
// On a shorter map the carousel would cover pins.
const MIN_CAROUSEL_MAP_HEIGHT = 660;

/** Accepts a `gigId` parameter, which moves the map to that gig. */
export default function MapScreen({ route }) {
  const focusedGigId = route.params?.gigId;
  const isFocused = useIsFocused();
  const [size, updateSize] = useLayoutSize();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [isAreaPickerOpen, setIsAreaPickerOpen] = useState(false);
  const openAreaPicker = () => setIsAreaPickerOpen(true);

  const search = useGigSearch({ isEnabled: isFocused });
  const { area } = search.filters;
  const mapCamera = useMapCamera({ area, radiusKm: search.data?.radiusKm, width: size.width });
  const nearMe = useNearMe({
    isMapVisible: isFocused,
    skipsFirstSearch: Boolean(focusedGigId),
    onAreaNeeded: openAreaPicker,
  });
  useRemainingPages(search, MAX_MAP_GIG_COUNT);
  useGigFocus(focusedGigId);

  const gigs = search.data?.items ?? NO_GIGS;
  const selectedPointIds = useMapStore((state) => state.selectedPointIds);
  const selectedGigs = useMemo(
    () => gigs.filter((gig) => selectedPointIds.includes(getPointId(gig))),
    [gigs, selectedPointIds],
  );
  const hasSelection = selectedGigs.length > 0;
  // The sheet does not report its new height when the window shrinks.
  const maxSheetHeight = size.height * MAX_SHEET_HEIGHT_RATIO;
  const bottomInset = hasSelection ? Math.min(sheetHeight, maxSheetHeight) : 0;
  const hasCarousel = gigs.length > 0 && !hasSelection && size.height >= MIN_CAROUSEL_MAP_HEIGHT;

  return (
    <Screen style={styles.screen} onLayout={updateSize}>
      <GigMap
        gigs={gigs}
        selectedGigs={selectedGigs}
        mapCamera={mapCamera}
        size={size}
        bottomInset={bottomInset}
      />
      <MapHeader search={search} onAreaPress={openAreaPicker}>
        {mapCamera.hasUserMoved && <SearchAreaButton camera={mapCamera.camera} size={size} />}
      </MapHeader>
      <MapFooter
        search={search}
        nearMe={nearMe}
        bottomInset={bottomInset}
        carousel={hasCarousel && <NextGigsCarousel key={gigs[0].id} gigs={gigs} />}
      >
        {!hasSelection && (
          <MapStatus search={search} nearMe={nearMe} onChooseArea={openAreaPicker} />
        )}
      </MapFooter>
      {hasSelection && (
        <GigCardSheet
          key={selectedPointIds[0]}
          gigs={selectedGigs}
          mapSize={size}
          onHeightChange={setSheetHeight}
          onClose={clearSelection}
        />
      )}
      {isAreaPickerOpen && isFocused && (
        <AreaPicker area={area} nearMe={nearMe} onClose={() => setIsAreaPickerOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: "hidden" },
});
