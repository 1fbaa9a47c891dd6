import FileMusic from "lucide-react-native/icons/file-music";
import { useController } from "react-hook-form";
import { MAX_TRACK_TITLE_LENGTH } from "../../constants/apiLimits";
import { getMusicStyle } from "../../constants/musicStyles";
import useApiForm from "../../hooks/useApiForm";
import useUpload from "../../hooks/useUpload";
import { uploadTrack } from "../../services/bandApi";
import { pickAudio, removeFileExtension } from "../../services/filePickers";
import { showErrorToast, showToast } from "../../stores/toastStore";
import FieldFrame from "../form/FieldFrame";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";
import RadioChips from "../ui/RadioChips";
import UploadTile from "../upload/UploadTile";

// Checked here too, because the server can refuse a title only after the whole file has uploaded.
const TITLE_RULES = {
  maxLength: {
    value: MAX_TRACK_TITLE_LENGTH,
    message: `Use ${MAX_TRACK_TITLE_LENGTH} characters or fewer.`,
  },
  validate: (title) => title.trim() !== "" || "Enter the track's title.",
};

const suggestTitle = (file) => removeFileExtension(file.name).replaceAll("_", " ");

export default function TrackUploadSheet({ band, initialFile, onClose }) {
  const upload = useUpload((track, options) => uploadTrack(band.id, track, options));
  const form = useApiForm({
    defaultValues: {
      audio: initialFile,
      title: suggestTitle(initialFile),
      style: band.styles[0],
    },
    onSubmit: upload.startUpload,
    onSuccess: finishUpload,
  });

  function finishUpload() {
    onClose();
    showToast("Track added");
  }

  function closeSheet() {
    upload.cancelUpload();
    onClose();
  }

  return (
    <FormSheet
      form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges || form.isSubmitting }}
      title="Add a track"
      subtitle="Upload only music that you have the right to share"
      submitLabel="Upload track"
      onClose={closeSheet}
    >
      <AudioFileField form={form} upload={upload} />
      <TextField control={form.control} name="title" rules={TITLE_RULES} label="Title" />
      {band.styles.length > 1 && <TrackStyleField control={form.control} styleIds={band.styles} />}
    </FormSheet>
  );
}

function AudioFileField({ form, upload }) {
  const { field, fieldState } = useController({ control: form.control, name: "audio" });

  async function replaceFile() {
    const file = await pickAudio().catch(showErrorToast);
    if (!file) return;
    const isTitleSuggested = form.getValues("title") === suggestTitle(field.value);
    if (isTitleSuggested) form.setValue("title", suggestTitle(file));
    field.onChange(file);
  }

  return (
    <FieldFrame label="Audio file" error={fieldState.error?.message}>
      <UploadTile
        icon={FileMusic}
        file={field.value}
        progress={upload.progress}
        hasError={fieldState.invalid}
        onPress={replaceFile}
        onCancel={upload.cancelUpload}
      />
    </FieldFrame>
  );
}

function TrackStyleField({ control, styleIds }) {
  const { field } = useController({ control, name: "style" });
  return (
    <FieldFrame label="Style">
      <RadioChips
        options={styleIds.map(getMusicStyle)}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
