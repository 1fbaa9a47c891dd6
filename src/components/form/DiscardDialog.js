import Trash from "lucide-react-native/icons/trash";
import Dialog from "../ui/Dialog";

export default function DiscardDialog({ onConfirm, onCancel }) {
  return (
    <Dialog
      icon={Trash}
      tone="danger"
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
