import UserRound from "lucide-react-native/icons/user-round";
import { useVerifyCodeMutation } from "../../hooks/useAccount";
import useApiForm from "../../hooks/useApiForm";
import { getPhoneDate } from "../../utils/localDates";
import DateField from "../form/DateField";
import DiscardGuard from "../form/DiscardGuard";
import FormBody from "../form/FormBody";
import TextField from "../form/TextField";
import TextButton from "../ui/TextButton";
import StepIntro from "./StepIntro";

export default function ProfileStep({ email, code, onSignedUp, onRestart }) {
  const verifyCode = useVerifyCodeMutation();
  const form = useApiForm({
    defaultValues: { displayName: "", birthDate: "" },
    onSubmit: (profile) => verifyCode.mutateAsync({ email, code, ...profile }),
    onSuccess: onSignedUp,
  });

  return (
    <FormBody form={form} submitLabel="Create account">
      <StepIntro icon={UserRound} title="Nice to meet you" message="Two details and you're in." />
      <TextField
        control={form.control}
        name="displayName"
        rules={{ required: "Enter your name." }}
        label="Your name"
        icon={UserRound}
        placeholder="What people call you"
        autoComplete="name"
        autoCapitalize="words"
      />
      <DateField
        control={form.control}
        name="birthDate"
        rules={{ required: "Choose your date of birth." }}
        label="Date of birth"
        hint="You need to be 16 or older. Nobody else sees this."
        initialValue="2000-01-01"
        maximumDate={getPhoneDate()}
        startsWithYear
      />
      {verifyCode.error?.code === "invalid_code" && (
        <TextButton label="Ask for a new code" onPress={onRestart} />
      )}
      <DiscardGuard form={form} />
    </FormBody>
  );
}
