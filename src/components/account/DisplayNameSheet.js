import { useUpdateUserMutation } from "../../hooks/useAccount";
import useApiForm from "../../hooks/useApiForm";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";

export default function DisplayNameSheet({ displayName, onClose }) {
  const { mutateAsync } = useUpdateUserMutation({ showsErrorInline: true });
  const form = useApiForm({
    defaultValues: { displayName },
    onSubmit: mutateAsync,
    onSuccess: onClose,
  });
  return (
    <FormSheet title="Display name" form={form} submitLabel="Save name" onClose={onClose}>
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        rules={{ required: "Enter your name." }}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
