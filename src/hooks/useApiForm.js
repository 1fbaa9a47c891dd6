import { useEffect, useEffectEvent, useState } from "react";
import { useForm } from "react-hook-form";
import { useAdapters } from "../adapters/AdapterContext";
import ApiError from "../lib/ApiError";

/**
 * A react-hook-form form that shows the server's refusal: `fields` below their inputs, and
 * `message` as `errorMessage`. Name each input after its API field, or map the field to an input
 * in `inputNamesByField`.
 *
 * `onSuccess` receives the result of `onSubmit`. It runs after the render that disables the discard
 * confirmation, so it can navigate. A null result means that the user cancelled the submission.
 */
export default function useApiForm({ defaultValues, inputNamesByField = {}, onSubmit, onSuccess }) {
  const { crashReporter } = useAdapters();
  const form = useForm({ defaultValues });
  const [success, setSuccess] = useState(null);
  const { errors, isDirty, isSubmitting } = form.formState;

  const reportSuccess = useEffectEvent((result) => onSuccess?.(result));
  useEffect(() => {
    if (success) reportSuccess(success.result);
  }, [success]);

  async function submitValues(values) {
    try {
      const result = await onSubmit(values);
      if (result !== null) setSuccess({ result });
    } catch (error) {
      if (error instanceof ApiError) {
        showRefusal(error);
      } else {
        crashReporter.reportError(error);
        form.setError("root", { message: "Something went wrong. Please try again." });
      }
    }
  }

  function showRefusal({ fields, message }) {
    const inputErrors = Object.entries(fields)
      .map(([field, text]) => ({ name: inputNamesByField[field] ?? field, text }))
      .filter(({ name }) => form.getValues(name) !== undefined);
    inputErrors.forEach(({ name, text }, index) =>
      form.setError(name, { message: text }, { shouldFocus: index === 0 }),
    );
    if (inputErrors.length === 0) form.setError("root", { message });
  }

  return {
    ...form,
    submitForm: () => (isSubmitting ? undefined : form.handleSubmit(submitValues)()),
    isSubmitting,
    hasUnsavedChanges: isDirty && !success,
    hasFieldErrors: Object.keys(errors).some((name) => name !== "root"),
    errorMessage: errors.root?.message,
  };
}
