import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useFocusEffect } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import { useCallback } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { MAX_SHEET_HEIGHT_RATIO } from "../../constants/mapDefaults";
import { sizes } from "../../constants/theme";
import { useDistanceKm } from "../../hooks/useUserPosition";
import { formatCount, formatDistance } from "../../utils/numberFormats";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import SheetSurface from "../ui/SheetSurface";
import Text from "../ui/Text";
import VenueName from "../venue/VenueName";
import GigCard from "./GigCard";

const MIN_LARGE_CARD_WIDTH = 360;

function useAndroidBackButton(onPress) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    }, [onPress]),
  );
}

/** The gigs of the selected pin. Unlike a Sheet it is not modal, so the map stays usable. */
export default function GigCardSheet({ gigs, mapSize, onHeightChange, onClose }) {
  const hasSeveralGigs = gigs.length > 1;
  const hasPlaceHeading =
    hasSeveralGigs && gigs.every((gig) => gig.placeName === gigs[0].placeName);
  const isCompact = hasSeveralGigs || mapSize.width < MIN_LARGE_CARD_WIDTH;
  useAndroidBackButton(onClose);

  return (
    <SheetSurface
      enablePanDownToClose
      maxDynamicContentSize={mapSize.height * MAX_SHEET_HEIGHT_RATIO}
      onAnimate={(fromIndex, toIndex, fromY, toY) => onHeightChange(mapSize.height - toY)}
      onChange={(index, y) => onHeightChange(mapSize.height - y)}
      onClose={onClose}
    >
      <BottomSheetFlatList
        data={gigs}
        keyExtractor={(gig) => gig.id}
        renderItem={({ item }) => (
          <GigCard gig={item} isCompact={isCompact} showsPlace={!hasPlaceHeading} />
        )}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          hasSeveralGigs ? (
            <Row style={styles.header}>
              {hasPlaceHeading ? (
                <PlaceHeading gigs={gigs} />
              ) : (
                <Text role="heading" variant="heading">
                  {formatCount(gigs.length, "gig")} here
                </Text>
              )}
              <IconButton icon={X} label="Close" onPress={onClose} />
            </Row>
          ) : null
        }
      />
    </SheetSurface>
  );
}

function PlaceHeading({ gigs }) {
  const [firstGig] = gigs;
  const distanceKm = useDistanceKm(firstGig);
  return (
    <View style={styles.placeHeading}>
      <VenueName
        role="heading"
        variant="heading"
        name={firstGig.placeName}
        isVerified={gigs.every((gig) => gig.venueVerified)}
      />
      <Text variant="caption">
        {formatCount(gigs.length, "gig")} here
        {distanceKm !== null && ` · ${formatDistance(distanceKm)} away`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: sizes.gutter, paddingBottom: 28 },
  header: { justifyContent: "space-between" },
  placeHeading: { flex: 1 },
});
