import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { colors } from "../../constants/theme";
import { useDeleteBandMutation } from "../../hooks/useBands";
import Dialog from "../ui/Dialog";
import TextButton from "../ui/TextButton";

export default function DeleteBandButton({ band, onDeleted }) {
  const deletion = useDeleteBandMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  return (
    <>
      <TextButton
        label="Delete this band"
        color={colors.danger}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon={Trash}
          tone="danger"
          title={`Delete ${band.name}?`}
          message="Its profile, tracks and followers are erased, and its gigs and applications are cancelled. This can't be undone."
          confirmLabel="Delete band"
          cancelLabel="Keep it"
          isBusy={deletion.isPending}
          onConfirm={() => deletion.mutate(band, { onSuccess: onDeleted, onSettled: closeDialog })}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
