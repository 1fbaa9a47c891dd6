import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useDebouncedCallback } from "use-debounce";
import { CAMERA_ANIMATION_MS } from "../../../src/constants/mapDefaults";
import { projectPoint, translateCamera } from "../../../src/utils/mapProjection";

const MIN_ZOOM = 3;
const MAX_ZOOM = 19;
const WHEEL_DISTANCE_PER_ZOOM = 250;
const WHEEL_END_DELAY_MS = 150;
const DRAG_THRESHOLD = 4;
const MAX_ANIMATED_DISTANCE = 2000;
const MAX_ANIMATED_ZOOM_CHANGE = 6;

function shouldAnimate(start, end) {
  const { x, y } = projectPoint(end, start, { width: 0, height: 0 });
  const isNearby = Math.hypot(x, y) < MAX_ANIMATED_DISTANCE;
  return start !== end && isNearby && Math.abs(end.zoom - start.zoom) < MAX_ANIMATED_ZOOM_CHANGE;
}

/** Interpolates the scale rather than the zoom, so that points move in straight lines. */
function interpolateCamera(start, end, progress) {
  const interpolateValue = (from, to) => from + (to - from) * (1 - (1 - progress) ** 3);
  return {
    lat: interpolateValue(start.lat, end.lat),
    lng: interpolateValue(start.lng, end.lng),
    zoom: -Math.log2(interpolateValue(2 ** -start.zoom, 2 ** -end.zoom)),
  };
}

/** Returns `camera` zoomed so that the point under the pointer stays there. */
function zoomAtPointer(camera, event, zoomChange) {
  const bounds = event.currentTarget.getBoundingClientRect();
  const x = event.clientX - bounds.left - bounds.width / 2;
  const y = event.clientY - bounds.top - bounds.height / 2;
  const zoom = Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, camera.zoom + zoomChange));
  return translateCamera({ ...translateCamera(camera, { x, y }), zoom }, { x: -x, y: -y });
}

/** Returns the camera to draw, which follows `targetCamera` and the DOM `pointerHandlers`. */
export default function usePreviewCamera(targetCamera, { onMoveStart, onMoveEnd, onPress }) {
  const [camera, setCamera] = useState(targetCamera);
  const frameId = useRef(null);
  const drag = useRef(null);
  const finishZoom = useDebouncedCallback(() => onMoveEnd?.(camera), WHEEL_END_DELAY_MS);

  const finishAnimation = useEffectEvent(() => onMoveEnd?.(targetCamera));
  const startAnimation = useEffectEvent(() => {
    const startTimeMs = performance.now();
    const isAnimated = shouldAnimate(camera, targetCamera);
    function drawFrame() {
      const progress = isAnimated ? (performance.now() - startTimeMs) / CAMERA_ANIMATION_MS : 1;
      setCamera(progress < 1 ? interpolateCamera(camera, targetCamera, progress) : targetCamera);
      if (progress < 1) frameId.current = requestAnimationFrame(drawFrame);
      else finishAnimation();
    }
    onMoveStart?.();
    frameId.current = requestAnimationFrame(drawFrame);
  });
  useEffect(() => {
    startAnimation();
    return () => cancelAnimationFrame(frameId.current);
  }, [targetCamera]);

  function changeZoom(event, zoomChange) {
    cancelAnimationFrame(frameId.current);
    onMoveStart?.();
    setCamera(zoomAtPointer(camera, event, zoomChange));
    finishZoom();
  }

  const pointerHandlers = {
    onPointerDown(event) {
      event.currentTarget.setPointerCapture(event.pointerId);
      drag.current = { x: event.clientX, y: event.clientY, camera, hasMoved: false };
    },
    onPointerMove(event) {
      if (!drag.current) return;
      const offset = { x: drag.current.x - event.clientX, y: drag.current.y - event.clientY };
      if (!drag.current.hasMoved) {
        if (Math.hypot(offset.x, offset.y) < DRAG_THRESHOLD) return;
        drag.current.hasMoved = true;
        cancelAnimationFrame(frameId.current);
        onMoveStart?.();
      }
      setCamera(translateCamera(drag.current.camera, offset));
    },
    onLostPointerCapture() {
      if (drag.current?.hasMoved) onMoveEnd?.(camera);
      else onPress?.();
      drag.current = null;
    },
    onDoubleClick: (event) => changeZoom(event, 1),
  };
  const handleWheel = (event) => changeZoom(event, -event.deltaY / WHEEL_DISTANCE_PER_ZOOM);

  return { camera, pointerHandlers, handleWheel };
}
