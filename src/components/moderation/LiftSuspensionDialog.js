import UserCheck from "lucide-react-native/icons/user-check";
import { useLiftSuspensionMutation } from "../../hooks/useReports";
import MutationDialog from "../ui/MutationDialog";

export default function LiftSuspensionDialog({ user, onClose }) {
  const liftSuspension = useLiftSuspensionMutation();
  return (
    <MutationDialog
      icon={UserCheck}
      title="Lift this suspension?"
      message={
        user.state === "deleted"
          ? `${user.email} can sign up for a new account.`
          : `${user.displayName} can sign in again, but what was withdrawn stays withdrawn.`
      }
      confirmLabel="Lift suspension"
      mutation={liftSuspension}
      variables={user.id}

      onClose={onClose}
    />
  );
}
