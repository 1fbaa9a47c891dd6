import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import DiscardDialog from "./DiscardDialog";

/** Confirms before its screen closes while a `useApiForm` form has unsaved input. */
export default function DiscardGuard({ form }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(form.hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    blockedAction && (
      <DiscardDialog onConfirm={discardChanges} onCancel={() => setBlockedAction(null)} />
    )
  );
}
