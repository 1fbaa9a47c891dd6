import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { colors } from "../../constants/theme";
import { useDeleteBandMutation } from "../../hooks/useBands";
import MutationDialog from "../ui/MutationDialog";
import TextButton from "../ui/TextButton";

export default function DeleteBandButton({ band, onDeleted }) {
  const deleteBand = useDeleteBandMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton
        label="Delete this band"
        color={colors.danger}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <MutationDialog
          icon={Trash}
          tone="danger"
          title={`Delete ${band.name}?`}
          message="Its profile, tracks and followers are erased, and its gigs and applications are cancelled. This can't be undone."
          confirmLabel="Delete band"
          cancelLabel="Keep it"
          mutation={deleteBand}
          variables={band}
          onSuccess={onDeleted}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
