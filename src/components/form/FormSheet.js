import { useState } from "react";
import Sheet from "../ui/Sheet";
import DiscardDialog from "./DiscardDialog";
import SubmitButton from "./SubmitButton";

/** A sheet for a short `useApiForm` form. It confirms before discarding unsaved input. */
export default function FormSheet({
  form,
  submitLabel,
  submitVariant,
  onClose,
  children,
  ...sheetProps
}) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet
      closesOnSwipe={!form.hasUnsavedChanges}
      onClose={form.hasUnsavedChanges ? () => setIsConfirming(true) : onClose}
      {...sheetProps}
    >
      {children}
      <SubmitButton form={form} label={submitLabel} variant={submitVariant} />
      {isConfirming && (
        <DiscardDialog onConfirm={onClose} onCancel={() => setIsConfirming(false)} />
      )}
    </Sheet>
  );
}
