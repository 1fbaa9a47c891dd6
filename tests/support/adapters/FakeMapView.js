import { useEffect, useEffectEvent } from "react";
import { Pressable, View } from "react-native";

/**
 * Stands in for DeviceMapView. It reaches each camera at once. To simulate a pan, fire `moveEnd`
 * with a camera on the element whose testID is `map`.
 */
export default function FakeMapView({ markers = [], ...props }) {
  const { camera, onMoveEnd } = props;
  const reportCamera = useEffectEvent(() => onMoveEnd?.(camera));
  useEffect(() => {
    reportCamera();
  }, [camera]);

  return (
    <View testID="map" {...props}>
      {markers.map(({ key, label, content, onPress }) => (
        <Pressable key={key} testID="marker" role="button" aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
