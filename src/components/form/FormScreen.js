import Screen from "../ui/Screen";
import ScreenHeader from "../ui/ScreenHeader";
import DiscardGuard from "./DiscardGuard";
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
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle}>
        {headerActions}
      </ScreenHeader>
      <FormBody form={form} submitLabel={submitLabel}>
        {children}
      </FormBody>
      <DiscardGuard form={form} />
    </Screen>
  );
}
