import { useMemo, useState } from "react";
import { WORLD_CAMERA } from "../constants/mapDefaults";
import { fitCameraToRadius, projectPoint, translateCamera } from "../utils/mapProjection";

const INITIAL_RADIUS_KM = 10;
// Keeps a pin at the edge of the radius on screen.
const FIT_MARGIN = 18;
// Centres the area between the filters and the buttons.
const HEADER_OFFSET = { y: -36 };
const MIN_PAN_DISTANCE = 48;
const MIN_ZOOM_CHANGE = 0.5;

function getAreaCamera(area, radiusKm, width) {
  if (!area) return WORLD_CAMERA;
  if (area.zoom) return { lat: area.lat, lng: area.lng, zoom: area.zoom };
  const camera = fitCameraToRadius(area, radiusKm, width - 2 * FIT_MARGIN);
  return translateCamera(camera, HEADER_OFFSET);
}

function differsVisibly(first, second) {
  const { x, y } = projectPoint(first, second, { width: 0, height: 0 });
  return (
    Math.hypot(x, y) > MIN_PAN_DISTANCE || Math.abs(first.zoom - second.zoom) > MIN_ZOOM_CHANGE
  );
}

/**
 * Fits the camera to the searched area, and tracks where the map comes to rest.
 * The map moves to `targetCamera`; `camera` is where it last stopped.
 */
export default function useMapCamera({ area, radiusKm = INITIAL_RADIUS_KM, width }) {
  const areaCamera = useMemo(() => getAreaCamera(area, radiusKm, width), [area, radiusKm, width]);
  // An override lasts until the area or its radius changes.
  const [override, setOverride] = useState(null);
  const targetCamera = override?.areaCamera === areaCamera ? override.camera : areaCamera;
  const [lastStop, setLastStop] = useState({ camera: targetCamera, targetCamera: null });
  const [isMoving, setIsMoving] = useState(false);
  const isSettled = !isMoving && lastStop.targetCamera === targetCamera;

  return {
    targetCamera,
    camera: lastStop.camera,
    isSettled,
    hasUserMoved: isSettled && differsVisibly(targetCamera, lastStop.camera),
    moveCamera: (camera) => setOverride({ areaCamera, camera }),
    startMove: () => setIsMoving(true),
    finishMove(camera) {
      setIsMoving(false);
      setLastStop({ camera, targetCamera });
    },
  };
}
