import Button from "../ui/Button";
import Notice from "../ui/Notice";

/** Submits a `useApiForm` form, below the server's refusal if there is one. */
export default function SubmitButton({ form, ...buttonProps }) {
  return (
    <>
      {Boolean(form.errorMessage) && <Notice tone="danger" message={form.errorMessage} />}
      <Button isBusy={form.isSubmitting} onPress={form.submitForm} {...buttonProps} />
    </>
  );
}
