import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { getMusicStyle } from "../../constants/musicStyles";
import { colors } from "../../constants/theme";
import { formatCount } from "../../utils/numberFormats";
import CountBadge from "../ui/CountBadge";
import ClusterRing, { CLUSTER_SIZE } from "./ClusterRing";
import PinShape, { PIN_HEIGHT_RATIO } from "./PinShape";

const PIN_SIZE = 36;
const SELECTED_PIN_SIZE = 52;
// Android clips a marker to its frame, so the frame includes the count badge.
const BADGE_OVERHANG = 8;

function getFrameSize(pinSize) {
  return {
    width: pinSize + 2 * BADGE_OVERHANG,
    height: pinSize * PIN_HEIGHT_RATIO + BADGE_OVERHANG,
  };
}

function describePin({ gigs, isCluster }) {
  const [{ bandName, placeName, style }] = gigs;
  if (isCluster) return `Zoom to ${formatCount(gigs.length, "gig")}`;
  if (gigs.length > 1) return `${formatCount(gigs.length, "gig")} at ${placeName}`;
  return `${bandName} at ${placeName}, ${getMusicStyle(style).name}`;
}

/**
 * @param {import("../../utils/gigPins").Pin} pin
 * @returns {import("../../adapters/DeviceMapView").MapMarker}
 */
export function buildPinMarker(pin, { isSelected = false, onPress }) {
  const pinSize = isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;
  const appearance = pin.isCluster
    ? { size: CLUSTER_SIZE, content: <ClusterRing pin={pin} /> }
    : { size: getFrameSize(pinSize), content: <GigPin pin={pin} size={pinSize} /> };
  return {
    ...appearance,
    key: [pin.id, pin.gigs.length, pin.styleShares[0].styleId, pinSize].join(),
    point: pin.point,
    anchorY: 1,
    zIndex: isSelected ? 2 : 1,
    label: describePin(pin),
    onPress,
  };
}

const GigPin = memo(function GigPin({ pin, size }) {
  const { icon, palette } = getMusicStyle(pin.styleShares[0].styleId);
  return (
    <View collapsable={false} style={[styles.frame, getFrameSize(size)]}>
      <PinShape icon={icon} color={palette.base} size={size} />
      {pin.gigs.length > 1 && <CountBadge count={pin.gigs.length} style={styles.badge} />}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "flex-end" },
  badge: { top: 2, right: 0, backgroundColor: colors.textStrong },
});
