import { usePreventRemove } from "@react-navigation/native";
import MailCheck from "lucide-react-native/icons/mail-check";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { useVerifyCodeMutation } from "../../hooks/useAccount";
import useApiForm from "../../hooks/useApiForm";
import { useUserId } from "../../stores/authStore";
import FieldFrame from "../form/FieldFrame";
import FormBody from "../form/FormBody";
import Row from "../ui/Row";
import TextButton from "../ui/TextButton";
import ResendCodeButton from "./ResendCodeButton";
import StepIntro from "./StepIntro";
import VerificationCodeInput, { CODE_LENGTH } from "./VerificationCodeInput";

// After these refusals the code is still valid, and the named step uses it.
const NEXT_STEP_BY_ERROR_CODE = { profile_required: "profile", account_suspended: "suspended" };

export default function CodeStep({ email, onSignedIn, onNextStep, onChangeEmail }) {
  // Until the code is accepted, going back returns to the email step.
  usePreventRemove(useUserId() === null, onChangeEmail);
  const verifyCode = useVerifyCodeMutation();
  const form = useApiForm({
    defaultValues: { code: "" },
    async onSubmit({ code }) {
      try {
        await verifyCode.mutateAsync({ email, code });
        return { nextStep: null };
      } catch (error) {
        const nextStep = NEXT_STEP_BY_ERROR_CODE[error.code];
        if (!nextStep) throw error;
        return { nextStep, code };
      }
    },
    onSuccess: ({ nextStep, code }) => (nextStep ? onNextStep(nextStep, code) : onSignedIn()),
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: "code",
    rules: { validate: (code) => code.length === CODE_LENGTH || "Enter all 6 digits." },
  });

  function updateCode(code) {
    form.clearErrors();
    form.setValue("code", code);
    if (code.length === CODE_LENGTH) form.submitForm();
  }

  return (
    <FormBody form={form} submitLabel="Continue">
      <StepIntro
        icon={MailCheck}
        title="Check your email"
        message={`We sent a code to ${email}. It works for 10 minutes.`}
      />
      <FieldFrame label="Your code" error={fieldState.error?.message}>
        <VerificationCodeInput
          value={field.value}
          hasError={fieldState.invalid || Boolean(form.errorMessage)}
          onChange={updateCode}
        />
      </FieldFrame>
      <Row wraps style={styles.links}>
        <ResendCodeButton email={email} />
        <TextButton label="Change email" onPress={onChangeEmail} />
      </Row>
    </FormBody>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: "space-between" },
});
