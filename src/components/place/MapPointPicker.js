import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { STREET_ZOOM, WORLD_CAMERA } from "../../constants/mapDefaults";
import { colors, sizes } from "../../constants/theme";
import PickerButton from "../form/PickerButton";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import ModalLayer from "../ui/ModalLayer";
import Row from "../ui/Row";
import Text from "../ui/Text";
import AreaSearchSheet from "./AreaSearchSheet";
import CenterPinMap from "./CenterPinMap";

const TOWN_ZOOM = 13.5;
// Further out, the tip of the pin covers several streets.
const MIN_SELECTION_ZOOM = 11;

/** A full-screen map that the user moves under a pin. A search only moves the map. */
export default function MapPointPicker({ initialPoint, onSelect, onClose }) {
  const insets = useSafeAreaInsets();
  const [targetCamera, setTargetCamera] = useState(
    initialPoint ? { ...initialPoint, zoom: STREET_ZOOM } : WORLD_CAMERA,
  );
  const [camera, setCamera] = useState(targetCamera);
  const [isMoving, setIsMoving] = useState(false);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isZoomedIn = camera.zoom >= MIN_SELECTION_ZOOM;

  function moveToPlace({ lat, lng }) {
    setIsSearchOpen(false);
    setTargetCamera({ lat, lng, zoom: TOWN_ZOOM });
  }

  function finishMove(settledCamera) {
    setCamera(settledCamera);
    setIsMoving(false);
  }

  return (
    <ModalLayer style={styles.layer} onClose={onClose}>
      <Row style={[styles.bar, { paddingTop: insets.top + 12 }]}>
        <View style={styles.flexible}>
          <PickerButton
            icon={Search}
            label="Search for a town"
            placeholder="Search for a town"
            onPress={() => setIsSearchOpen(true)}
          />
        </View>
        <IconButton icon={X} label="Close map" onPress={onClose} />
      </Row>
      <CenterPinMap
        camera={targetCamera}
        style={styles.flexible}
        onMoveStart={() => setIsMoving(true)}
        onMoveEnd={finishMove}
      />
      <View style={[styles.bar, { paddingBottom: insets.bottom + sizes.gutter }]}>
        <Text style={styles.hint}>
          {isZoomedIn ? "Move the map until the pin is on the spot." : "Search or zoom in closer."}
        </Text>
        <Button
          label="Use this location"
          disabled={isMoving || !isZoomedIn}
          onPress={() => onSelect(camera)}
        />
      </View>
      {isSearchOpen && (
        <AreaSearchSheet
          title="Search for a town"
          origin={initialPoint}
          onSelect={moveToPlace}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { backgroundColor: colors.card },
  // Without a background the bar has no native view, and its touches would reach the backdrop.
  bar: {
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: sizes.gutter,
    backgroundColor: colors.card,
  },
  flexible: { flex: 1 },
  hint: { textAlign: "center" },
});
