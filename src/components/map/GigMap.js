import { useIsFocused } from "@react-navigation/native";
import { useMemo } from "react";
import { useAdapters } from "../../adapters/AdapterContext";
import { MAX_SHEET_HEIGHT_RATIO } from "../../constants/mapDefaults";
import usePinDrop from "../../hooks/usePinDrop";
import { useUserPosition } from "../../hooks/useUserPosition";
import { clearSelection, selectPoints } from "../../stores/mapStore";
import { calculateDistanceKm } from "../../utils/geography";
import { buildPins, createPin, getPointId } from "../../utils/gigPins";
import { fitCameraToRadius, projectPoint, translateCamera } from "../../utils/mapProjection";
import { buildPinMarker } from "./GigPin";
import PinDropOverlay from "./PinDropOverlay";
import PositionRadar, { buildPositionMarker } from "./PositionRadar";

// Zooming cannot separate the points of a smaller cluster, so a press lists its gigs.
const MIN_CLUSTER_RADIUS_KM = 0.04;
const CLUSTER_FIT_WIDTH_RATIO = 0.7;
// The height of the buttons above the sheet.
const FOOTER_HEIGHT = 88;

/** The map with its pins and the user's position. `mapCamera` is a `useMapCamera`. */
export default function GigMap({ gigs, selectedGigs, mapCamera, size, bottomInset }) {
  const { MapView } = useAdapters();
  const isFocused = useIsFocused();
  const position = useUserPosition();
  const { camera, targetCamera, isSettled, moveCamera } = mapCamera;
  const pins = useMemo(() => {
    const unselectedGigs = gigs.filter((gig) => !selectedGigs.includes(gig));
    return buildPins(unselectedGigs, camera, size);
  }, [gigs, selectedGigs, camera, size]);
  const { landedPins, droppingPins, finishDrop } = usePinDrop(pins, gigs, isSettled);

  function selectPin(pin) {
    selectPoints([...new Set(pin.gigs.map(getPointId))]);
    const lowestVisibleY = size.height * (1 - MAX_SHEET_HEIGHT_RATIO) - FOOTER_HEIGHT;
    const hiddenDistance = projectPoint(pin.point, camera, size).y - lowestVisibleY;
    if (hiddenDistance > 0) moveCamera(translateCamera(camera, { y: hiddenDistance }));
  }

  function zoomIntoCircle(point, radiusKm) {
    const { zoom } = fitCameraToRadius(point, radiusKm, size.width * CLUSTER_FIT_WIDTH_RATIO);
    moveCamera({ ...point, zoom: Math.max(zoom, camera.zoom + 1) });
  }

  function handlePinPress(pin) {
    finishDrop();
    const radiusKm = Math.max(...pin.gigs.map((gig) => calculateDistanceKm(pin.point, gig)));
    if (radiusKm < MIN_CLUSTER_RADIUS_KM) selectPin(pin);
    else zoomIntoCircle(pin.point, radiusKm);
  }

  function handleMoveStart() {
    finishDrop();
    mapCamera.startMove();
  }

  const markers = [
    position && buildPositionMarker(position),
    ...landedPins.map((pin) => buildPinMarker(pin, { onPress: () => handlePinPress(pin) })),
    selectedGigs.length > 0 && buildPinMarker(createPin(selectedGigs), { isSelected: true }),
  ].filter(Boolean);

  return (
    <>
      <MapView
        camera={targetCamera}
        size={size}
        markers={markers}
        attributionInset={bottomInset}
        onMoveStart={handleMoveStart}
        onMoveEnd={mapCamera.finishMove}
        onPress={clearSelection}
      />
      {position && isSettled && isFocused && (
        <PositionRadar {...projectPoint(position, camera, size)} />
      )}
      <PinDropOverlay
        pins={droppingPins}
        origin={targetCamera}
        camera={camera}
        size={size}
        onPinPress={handlePinPress}
      />
    </>
  );
}
