import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { Marker, UrlTile } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import MapboxAttribution from "../components/map/MapboxAttribution";
import { CAMERA_ANIMATION_MS } from "../constants/mapDefaults";
import { convertToRegion, measureCamera } from "./nativeMapCamera";

/**
 * @import { Camera, Point, Size } from "../utils/mapProjection"
 *
 * @typedef {object} MapMarker
 * @property {string} key Must change with `content`, because Android draws a marker as a bitmap.
 * @property {Point} point
 * @property {Size} size
 * @property {number} anchorY The fraction of the height at which the marker touches `point`.
 * @property {number} zIndex
 * @property {string} label
 * @property {import("react").ReactNode} content Static: animation inside a marker freezes.
 * @property {Function} [onPress]
 */

const TILE_URL = "https://api.mapbox.com/styles/v1/mapbox/light-v11/tiles/256/{z}/{x}/{y}@2x";
const MOVE_END_TIMEOUT_MS = 2 * CAMERA_ANIMATION_MS;
// Apple Maps also reports a press on a marker as a press on the map, after its double-tap delay.
const DUPLICATE_PRESS_WINDOW_MS = 600;

/**
 * The map surface. It fills its parent, whose size is `size`, and moves whenever the `camera`
 * object changes. Every move, by the user or not, ends with `onMoveEnd(camera)`.
 *
 * @param {{camera: Camera, size: Size, markers?: MapMarker[]}} props
 */
export default function DeviceMapView({
  camera,
  size,
  markers = [],
  isInteractive = true,
  attributionInset = 0,
  onMoveStart,
  onMoveEnd,
  onPress,
}) {
  const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
  const isMotionReduced = useReducedMotion();
  const [readyCount, setReadyCount] = useState(0);
  const mapRef = useRef(null);
  const isMovePending = useRef(true);
  const moveEndTimeoutId = useRef(null);
  const markerPressTimeMs = useRef(0);
  const moveCount = useRef(0);

  function startMove() {
    moveCount.current += 1;
    onMoveStart?.();
  }

  async function finishMove() {
    clearTimeout(moveEndTimeoutId.current);
    const moveNumber = moveCount.current;
    // The measurement is rejected if the native view has been removed.
    const settledCamera = await measureCamera(mapRef.current, size).catch(() => null);
    if (settledCamera && moveNumber === moveCount.current) onMoveEnd?.(settledCamera);
  }

  const handleMoveTimeout = useEffectEvent(finishMove);
  const moveToCamera = useEffectEvent(() => {
    const durationMs = isMotionReduced || !isInteractive ? 0 : CAMERA_ANIMATION_MS;
    mapRef.current.animateToRegion(convertToRegion(camera, size), durationMs);
  });
  useEffect(() => {
    if (readyCount === 0) return;
    isMovePending.current = true;
    moveToCamera();
    // Apple Maps sends no completion event for a move that it does not animate.
    moveEndTimeoutId.current = setTimeout(() => handleMoveTimeout(), MOVE_END_TIMEOUT_MS);
    return () => clearTimeout(moveEndTimeoutId.current);
  }, [camera, readyCount]);

  // Android recreates the map each time its screen returns, and loses a move that is under way.
  function handleMapReady() {
    if (isMovePending.current) setReadyCount((count) => count + 1);
  }

  function handleRegionChangeComplete() {
    if (readyCount === 0) return;
    isMovePending.current = false;
    finishMove();
  }

  function handleMarkerPress(marker) {
    markerPressTimeMs.current = Date.now();
    marker.onPress?.();
  }

  function handleMapPress() {
    if (Date.now() - markerPressTimeMs.current > DUPLICATE_PRESS_WINDOW_MS) onPress?.();
  }

  return (
    <>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        pointerEvents={isInteractive ? "auto" : "none"}
        initialRegion={convertToRegion(camera, size)}
        mapType={mapboxToken && Platform.OS === "android" ? "none" : "standard"}
        userInterfaceStyle="light"
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        // Overlays are positioned by a flat, north-up projection.
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={handleMapReady}
        onRegionChangeStart={startMove}
        onRegionChangeComplete={handleRegionChangeComplete}
        onPress={handleMapPress}
      >
        {Boolean(mapboxToken) && (
          <UrlTile
            urlTemplate={`${TILE_URL}?access_token=${mapboxToken}`}
            shouldReplaceMapContent
          />
        )}
        {markers.map((marker) => (
          <DeviceMarker key={marker.key} marker={marker} onPress={handleMarkerPress} />
        ))}
      </MapView>
      {Boolean(mapboxToken) && <MapboxAttribution bottom={attributionInset} />}
    </>
  );
}

function DeviceMarker({ marker, onPress }) {
  const { point, size, anchorY, zIndex, label, content } = marker;
  return (
    <Marker
      coordinate={{ latitude: point.lat, longitude: point.lng }}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: (0.5 - anchorY) * size.height }}
      zIndex={zIndex}
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      stopPropagation
      onPress={() => onPress(marker)}
    >
      {content}
    </Marker>
  );
}
