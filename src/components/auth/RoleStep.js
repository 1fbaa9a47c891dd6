import PartyPopper from "lucide-react-native/icons/party-popper";
import { useController } from "react-hook-form";
import { useUpdateUserMutation } from "../../hooks/useAccount";
import useApiForm from "../../hooks/useApiForm";
import RoleToggles from "../account/RoleToggles";
import FormBody from "../form/FormBody";
import StepIntro from "./StepIntro";

export default function RoleStep({ onDone }) {
  const updateUser = useUpdateUserMutation({ showsErrorInline: true });
  const form = useApiForm({
    defaultValues: { roles: [] },
    async onSubmit({ roles }) {
      const hasBookingRole = roles.length > 0;
      if (hasBookingRole) await updateUser.mutateAsync({ roles });
      return { hasBookingRole };
    },
    onSuccess: onDone,
  });
  const { field } = useController({ control: form.control, name: "roles" });

  return (
    <FormBody form={form} submitLabel={field.value.length > 0 ? "Continue" : "I'm here to listen"}>
      <StepIntro
        icon={PartyPopper}
        title="You're in"
        message="Do you play or host too? Booking is free, with no commission. You can change this any time in Profile."
      />
      <RoleToggles roles={field.value} onChange={field.onChange} />
    </FormBody>
  );
}
