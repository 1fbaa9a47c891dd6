import { useMutation } from "@tanstack/react-query";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { MAX_DOCUMENT_MEGABYTES } from "../../constants/apiLimits";
import useUpload from "../../hooks/useUpload";
import { resolveApiUrl } from "../../lib/apiClient";
import { pickPhoto } from "../../services/filePickers";
import { showToast } from "../../stores/toastStore";
import FieldFrame from "../form/FieldFrame";
import MutationDialog from "../ui/MutationDialog";
import UploadTile from "./UploadTile";

/** The photo of a saved band or venue. Changes apply at once, not when the form is submitted. */
export default function PhotoField({ photoUrl, uploadPhoto, deletePhoto }) {
  const upload = useUpload(uploadPhoto);
  const [errorMessage, setErrorMessage] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const removePhoto = useMutation({ mutationFn: () => deletePhoto() });

  async function replacePhoto() {
    setErrorMessage(null);
    try {
      const file = await pickPhoto();
      if (file && (await upload.startUpload(file))) showToast("Photo saved");
    } catch (error) {
      setErrorMessage(error.message);
    }
  }

  return (
    <FieldFrame label="Photo" error={errorMessage}>
      <UploadTile
        icon={ImagePlus}
        title="Add a photo"
        hint={`JPEG, PNG, WebP or HEIC, up to ${MAX_DOCUMENT_MEGABYTES} MB`}
        file={
          photoUrl && {
            uri: resolveApiUrl(photoUrl),
            name: "Current photo",
            mimeType: "image/jpeg",
          }
        }
        progress={upload.progress}
        hasError={errorMessage !== null}
        onPress={replacePhoto}
        onCancel={upload.cancelUpload}
        onRemove={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <MutationDialog
          icon={Trash}
          tone="danger"
          title="Remove this photo?"
          message="Your Earshot poster takes its place."
          confirmLabel="Remove"
          cancelLabel="Keep it"
          mutation={removePhoto}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </FieldFrame>
  );
}
