import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import DiscardDialog from "./DiscardDialog";
import FormBody from "./FormBody";

/** A stack screen for a `useApiForm` form. It confirms before discarding unsaved input. */
export default function FormScreen({
  form,
  title,
  subtitle,
  headerActions,
  submitLabel,
  children,
}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(form.hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle}>
        {headerActions}
      </ScreenHeader>
      <FormBody form={form} submitLabel={submitLabel}>
        {children}
      </FormBody>
      {blockedAction && (
        <DiscardDialog onConfirm={discardChanges} onCancel={() => setBlockedAction(null)} />
      )}
    </Screen>
  );
}
