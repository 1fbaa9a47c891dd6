import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { colors } from "../../constants/theme";
import MutationDialog from "../ui/MutationDialog";
import TextButton from "../ui/TextButton";

export default function DeleteProfileButton({ kind, profile, message, mutation, onDeleted }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton
        label={`Delete this ${kind}`}
        color={colors.danger}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <MutationDialog
          icon={Trash}
          tone="danger"
          title={`Delete ${profile.name}?`}
          message={message}
          confirmLabel={`Delete ${kind}`}
          cancelLabel="Keep it"
          mutation={mutation}
          variables={profile}
          onSuccess={onDeleted}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
