import { useUnblockMutation } from "../../hooks/useBlocks";
import TextButton from "../ui/TextButton";

export default function UnblockButton({ block, onSuccess }) {
  const unblocking = useUnblockMutation();
  return (
    <TextButton
      label="Unblock"
      aria-label={`Unblock ${block.label}`}
      disabled={unblocking.isPending}
      onPress={() => unblocking.mutate(block, { onSuccess })}
    />
  );
}
