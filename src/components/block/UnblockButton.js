import { useUnblockMutation } from "../../hooks/useBlocks";
import TextButton from "../ui/TextButton";

export default function UnblockButton({ block, onSuccess }) {
  const deleteBlock = useUnblockMutation();
  return (
    <TextButton
      label="Unblock"
      aria-label={`Unblock ${block.label}`}
      disabled={deleteBlock.isPending}
      onPress={() => deleteBlock.mutate(block, { onSuccess })}
    />
  );
}
