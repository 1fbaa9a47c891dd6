import MapPin from "lucide-react-native/icons/map-pin";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { STREET_ZOOM } from "../../constants/mapDefaults";
import { colors, radii } from "../../constants/theme";
import { useNearestPlaceQuery } from "../../hooks/usePlaces";
import { fitCameraToRadius } from "../../utils/mapProjection";
import { formatPlaceName } from "../../utils/placeFormats";
import IconLabel from "../ui/IconLabel";
import CenterPinMap from "./CenterPinMap";

const MAP_HEIGHT = 168;
const CIRCLE_DIAMETER = 144;

/** A static map of a point and its nearest town, with a circle of `radiusKm` if one is given. */
export default function MapPointPreview({ point: { lat, lng }, radiusKm }) {
  const { data: nearestPlace } = useNearestPlaceQuery({ lat, lng });
  const camera = useMemo(
    () =>
      radiusKm > 0
        ? fitCameraToRadius({ lat, lng }, radiusKm, CIRCLE_DIAMETER)
        : { lat, lng, zoom: STREET_ZOOM },
    [lat, lng, radiusKm],
  );
  const caption = nearestPlace ? `Near ${formatPlaceName(nearestPlace)}` : "Marked on the map";

  return (
    <View style={styles.frame}>
      <CenterPinMap camera={camera} isInteractive={false} style={styles.map}>
        {radiusKm > 0 && (
          <Svg width={MAP_HEIGHT} height={MAP_HEIGHT}>
            <Circle
              cx="50%"
              cy="50%"
              r={CIRCLE_DIAMETER / 2}
              fill={colors.accent}
              fillOpacity={0.14}
              stroke={colors.accent}
              strokeWidth={1.5}
            />
          </Svg>
        )}
      </CenterPinMap>
      <View style={styles.caption}>
        <IconLabel icon={MapPin} label={caption} color={colors.textBody} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  map: { height: MAP_HEIGHT },
  caption: { paddingVertical: 10, paddingHorizontal: 16 },
});
