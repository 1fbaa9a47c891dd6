import { useUpdateUserMutation } from "../../hooks/useAccount";
import useApiForm from "../../hooks/useApiForm";
import FormSheet from "../form/FormSheet";
import StylesField from "../form/StylesField";

export default function PreferredStylesSheet({ preferredStyles, onClose }) {
  const { mutateAsync } = useUpdateUserMutation({ showsErrorInline: true });
  const form = useApiForm({
    defaultValues: { preferredStyles },
    onSubmit: mutateAsync,
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title="Styles you like"
      subtitle="The radio plays these first."
      form={form}
      submitLabel="Save styles"
      onClose={onClose}
    >
      <StylesField control={form.control} name="preferredStyles" label="Pick as many as you like" />
    </FormSheet>
  );
}
