import { Pressable, StyleSheet, View } from "react-native";
import { projectPoint } from "../../src/utils/mapProjection";
import MapSketch from "./map/MapSketch";
import usePreviewCamera from "./map/usePreviewCamera";

/** Stands in for DeviceMapView with a drawing. Drag to pan; scroll or double-click to zoom. */
export default function PreviewMapView({
  camera: targetCamera,
  size,
  markers = [],
  isInteractive = true,
  ...callbacks
}) {
  const { camera, pointerHandlers, handleWheel } = usePreviewCamera(targetCamera, callbacks);

  return (
    <View style={styles.map} onWheel={isInteractive ? handleWheel : undefined}>
      <div
        style={isInteractive ? INTERACTIVE_STYLE : undefined}
        {...(isInteractive && pointerHandlers)}
      >
        <MapSketch camera={camera} size={size} />
      </div>
      {markers.map(({ key, point, size: markerSize, anchorY, zIndex, label, content, onPress }) => {
        const { x, y } = projectPoint(point, camera, size);
        const position = { left: x - markerSize.width / 2, top: y - markerSize.height * anchorY };
        return (
          <Pressable
            key={key}
            role={onPress ? "button" : "img"}
            aria-label={label}
            style={[styles.marker, position, { zIndex }]}
            onPress={onPress}
          >
            {content}
          </Pressable>
        );
      })}
    </View>
  );
}

const INTERACTIVE_STYLE = { cursor: "grab", touchAction: "none" };

const styles = StyleSheet.create({
  map: { position: "absolute", inset: 0, overflow: "clip", userSelect: "none" },
  marker: { position: "absolute" },
});
