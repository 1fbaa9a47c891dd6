import Ban from "lucide-react-native/icons/ban";
import { useState } from "react";
import { useBlockMutation, useBlockStatusQuery } from "../../hooks/useBlocks";
import DetailRow from "../ui/DetailRow";
import MutationDialog from "../ui/MutationDialog";
import UnblockButton from "./UnblockButton";

/** @param {{target: import("../../lib/apiTypes").BlockTarget, name: string}} props */
export default function BlockRow({ target, name, onChange }) {
  const block = useBlockStatusQuery(target).data?.block;
  const createBlock = useBlockMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  if (block) {
    return (
      <DetailRow icon={Ban} tone="neutral" title="Blocked" subtitle="They can't contact you">
        <UnblockButton block={block} onSuccess={onChange} />
      </DetailRow>
    );
  }
  return (
    <>
      <DetailRow
        icon={Ban}
        tone="danger"
        title="Block"
        subtitle="Stop their messages, offers and applications"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <MutationDialog
          icon={Ban}
          tone="danger"
          title={`Block ${name}?`}
          message="Messages, offers and applications stop both ways, and we don't tell them. Signed agreements still stand, and you'll hear if one is cancelled."
          confirmLabel="Block them"
          mutation={createBlock}
          variables={target}
          onSuccess={onChange}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
