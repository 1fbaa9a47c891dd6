import FileMusic from "lucide-react-native/icons/file-music";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { MAX_AUDIO_MEGABYTES, MAX_TRACK_COUNT } from "../../constants/apiLimits";
import { getMusicStyle } from "../../constants/musicStyles";
import { useDeleteTrackMutation } from "../../hooks/useBands";
import { pickAudio } from "../../services/filePickers";
import FieldFrame from "../form/FieldFrame";
import TrackRow from "../player/TrackRow";
import Card from "../ui/Card";
import IconButton from "../ui/IconButton";
import MutationDialog from "../ui/MutationDialog";
import Notice from "../ui/Notice";
import UploadTile from "../upload/UploadTile";
import TrackUploadSheet from "./TrackUploadSheet";

/** Lists, uploads and deletes a band's tracks. Changes apply at once. */
export default function TrackManager({ band }) {
  const [pickedFile, setPickedFile] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const [trackToDelete, setTrackToDelete] = useState(null);

  async function chooseFile() {
    setErrorMessage(null);
    try {
      setPickedFile(await pickAudio());
    } catch (error) {
      setErrorMessage(error.message);
    }
  }

  return (
    <FieldFrame
      label={`Tracks · ${band.tracks.length} of ${MAX_TRACK_COUNT}`}
      hint="Your tracks play on your profile, on the radio, and to venues when you apply."
      error={errorMessage}
    >
      {band.tracks.length > 0 && (
        <Card>
          {band.tracks.map((track) => (
            <TrackRow
              key={track.id}
              track={track}
              band={band}
              hasArtwork={false}
              subtitle={getMusicStyle(track.style).name}
            >
              <IconButton
                icon={Trash}
                label={`Delete ${track.title}`}
                onPress={() => setTrackToDelete(track)}
              />
            </TrackRow>
          ))}
        </Card>
      )}
      {band.tracks.length < MAX_TRACK_COUNT ? (
        <UploadTile
          icon={FileMusic}
          title="Add a track"
          hint={`MP3, M4A or WAV, up to ${MAX_AUDIO_MEGABYTES} MB`}
          hasError={errorMessage !== null}
          onPress={chooseFile}
        />
      ) : (
        <Notice message={`A band can have ${MAX_TRACK_COUNT} tracks. Delete one to add another.`} />
      )}
      {pickedFile && (
        <TrackUploadSheet
          band={band}
          initialFile={pickedFile}
          onClose={() => setPickedFile(null)}
        />
      )}
      {trackToDelete && (
        <DeleteTrackDialog track={trackToDelete} onClose={() => setTrackToDelete(null)} />
      )}
    </FieldFrame>
  );
}

function DeleteTrackDialog({ track, onClose }) {
  const deleteTrack = useDeleteTrackMutation();
  return (
    <MutationDialog
      icon={Trash}
      tone="danger"
      title="Delete this track?"
      message={`“${track.title}” leaves your profile and the radio for good.`}
      confirmLabel="Delete track"
      cancelLabel="Keep it"
      mutation={deleteTrack}
      variables={track}
      onClose={onClose}
    />
  );
}
