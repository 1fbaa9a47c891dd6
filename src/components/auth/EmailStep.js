import Mail from "lucide-react-native/icons/mail";
import { useRequestCodeMutation } from "../../hooks/useAccount";
import useApiForm from "../../hooks/useApiForm";
import PosterFan from "../artwork/PosterFan";
import FormBody from "../form/FormBody";
import TextField from "../form/TextField";
import StepIntro from "./StepIntro";

/** `initialEmail` is the address that the last code went to, or an empty string. */
export default function EmailStep({ initialEmail, onCodeSent }) {
  const requestCode = useRequestCodeMutation({ showsErrorInline: true });
  const form = useApiForm({
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      try {
        await requestCode.mutateAsync(email);
      } catch (error) {
        const hasEarlierCode = error.code === "rate_limited" && email.trim() === initialEmail;
        if (!hasEarlierCode) throw error;
      }
      return email.trim();
    },
    onSuccess: onCodeSent,
  });

  return (
    <FormBody form={form} submitLabel="Email me a code">
      <PosterFan />
      <StepIntro
        title="Live music starts here"
        message="One free account to save gigs, play them or host them."
      />
      <TextField
        control={form.control}
        name="email"
        rules={{ required: "Enter your email address." }}
        label="Email"
        hint="New or returning, we'll send you a 6-digit code. No password."
        icon={Mail}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
    </FormBody>
  );
}
