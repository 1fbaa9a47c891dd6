import Camera from "lucide-react-native/icons/camera";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useAdapters } from "../../adapters/AdapterContext";
import { MAX_DOCUMENT_MEGABYTES } from "../../constants/apiLimits";
import { showPermissionToast } from "../../services/externalApps";
import { pickDocument, pickPhoto, takePhoto } from "../../services/filePickers";
import FieldFrame from "../form/FieldFrame";
import Button from "../ui/Button";
import Row from "../ui/Row";
import UploadTile from "../upload/UploadTile";

const RULES = { required: "Add a document or a photo." };

/** Holds a PickedFile, or null. `upload` is the `useUpload` result that sends it. */
export default function ProofField({ control, name, upload }) {
  const { camera } = useAdapters();
  const { field, fieldState } = useController({ control, name, rules: RULES });
  const [pickerError, setPickerError] = useState(null);
  const error = pickerError ?? fieldState.error;

  async function selectFile(openPicker) {
    setPickerError(null);
    try {
      const file = await openPicker();
      if (file) field.onChange(file);
    } catch (caughtError) {
      setPickerError(caughtError);
    }
  }

  async function openCamera() {
    if (await camera.requestPermission()) return takePhoto();
    showPermissionToast("Allow camera access, or choose a photo instead.");
    return null;
  }

  return (
    <FieldFrame focusRef={field.ref} label="Your proof" error={error?.message}>
      <UploadTile
        icon={FileText}
        title="Choose a document"
        hint={`PDF or photo, up to ${MAX_DOCUMENT_MEGABYTES} MB`}
        file={field.value}
        progress={upload.progress}
        hasError={Boolean(error)}
        onPress={() => selectFile(pickDocument)}
        onCancel={upload.cancelUpload}
      />
      {upload.progress === null && (
        <Row wraps>
          <Button
            label="Take photo"
            icon={Camera}
            variant="secondary"
            style={styles.button}
            onPress={() => selectFile(openCamera)}
          />
          <Button
            label="Photo library"
            icon={Images}
            variant="secondary"
            style={styles.button}
            onPress={() => selectFile(pickPhoto)}
          />
        </Row>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: 10 },
});
