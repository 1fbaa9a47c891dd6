import Mail from "lucide-react-native/icons/mail";
import { useCurrentUserQuery, useUpdateUserMutation } from "../../hooks/useAccount";
import ToggleRow from "../ui/ToggleRow";

/** The switch for notification emails. It loads and saves the setting itself. */
export default function EmailSettingRow() {
  const { data: user } = useCurrentUserQuery();
  const { mutate: updateUser, isPending, variables } = useUpdateUserMutation();
  const displayedUser = isPending ? variables : user;
  return (
    <ToggleRow
      icon={Mail}
      title="Email me"
      subtitle="Offers, booking steps and unread messages. Cancellations are always emailed."
      value={displayedUser?.emailNotificationsEnabled ?? false}
      disabled={!user || isPending}
      onChange={(emailNotificationsEnabled) => updateUser({ emailNotificationsEnabled })}
    />
  );
}
