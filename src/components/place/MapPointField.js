import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapIcon from "lucide-react-native/icons/map";
import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import useLocateUser from "../../hooks/useLocateUser";
import { useUserPosition } from "../../hooks/useUserPosition";
import { showPermissionToast } from "../../services/externalApps";
import { showErrorToast, showToast } from "../../stores/toastStore";
import FieldFrame from "../form/FieldFrame";
import Button from "../ui/Button";
import Row from "../ui/Row";
import MapPointPicker from "./MapPointPicker";
import MapPointPreview from "./MapPointPreview";

const MAX_ACCURACY_METERS = 150;

/** Holds a `{lat, lng}` point, or null. `radiusKm` draws a circle around it. */
export default function MapPointField({ control, name, rules, label, hint, radiusKm, disabled }) {
  const { field, fieldState } = useController({ control, name, rules });
  const userPosition = useUserPosition();
  const locateUser = useLocateUser();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isLocating, setIsLocating] = useState(false);

  function selectPoint({ lat, lng }) {
    setIsPickerOpen(false);
    field.onChange({ lat, lng });
  }

  async function selectUserPosition() {
    setIsLocating(true);
    try {
      const position = await locateUser({ isPrecise: true });
      if (position.accuracyMeters <= MAX_ACCURACY_METERS) return selectPoint(position);
      showToast("Your location is approximate. Move the pin to the exact spot.", { tone: "info" });
      setIsPickerOpen(true);
    } catch (error) {
      if (error.code !== "permission_blocked") showErrorToast(error);
      else showPermissionToast("Allow location access, or choose on the map.");
    } finally {
      setIsLocating(false);
    }
  }

  return (
    <FieldFrame focusRef={field.ref} label={label} hint={hint} error={fieldState.error?.message}>
      {field.value && <MapPointPreview point={field.value} radiusKm={radiusKm} />}
      {!disabled && (
        <Row wraps>
          <Button
            label="Choose on map"
            icon={MapIcon}
            variant="secondary"
            style={styles.button}
            onPress={() => setIsPickerOpen(true)}
          />
          <Button
            label="Use my location"
            icon={LocateFixed}
            variant="secondary"
            isBusy={isLocating}
            style={styles.button}
            onPress={selectUserPosition}
          />
        </Row>
      )}
      {isPickerOpen && (
        <MapPointPicker
          initialPoint={field.value ?? userPosition}
          onSelect={selectPoint}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: 10 },
});
