import Trash from "lucide-react-native/icons/trash";
import UserX from "lucide-react-native/icons/user-x";
import { useState } from "react";
import { useDeleteSuspendedAccountMutation } from "../../hooks/useAccount";
import { showToast } from "../../stores/toastStore";
import ExportDataRow from "../account/ExportDataRow";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import MutationDialog from "../ui/MutationDialog";
import ScreenScrollView from "../ui/ScreenScrollView";
import TextButton from "../ui/TextButton";
import StepIntro from "./StepIntro";

export default function SuspendedStep({ credentials, onDeleted, onRestart }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAccount = useDeleteSuspendedAccountMutation(credentials, {
    onSuccess() {
      onDeleted();
      showToast("Your account has been deleted");
    },
  });

  return (
    <>
      <ScreenScrollView>
        <StepIntro
          icon={UserX}
          tone="warning"
          title="Your account is suspended"
          message="A moderator suspended it after a report. You can still browse the map, and export or delete your data."
        />
        <Card>
          <ExportDataRow credentials={credentials} />
          <DetailRow
            icon={Trash}
            tone="danger"
            title="Delete my account"
            subtitle="This doesn’t end the suspension"
            onPress={() => setIsConfirming(true)}
          />
        </Card>
        <TextButton label="Back to sign in" onPress={onRestart} />
      </ScreenScrollView>
      {isConfirming && (
        <MutationDialog
          icon={Trash}
          tone="danger"
          title="Delete your account?"
          message="Your data is erased and your bookings are cancelled. We keep your email until the suspension is lifted, so you can’t sign up with it before then."
          confirmLabel="Delete for good"
          cancelLabel="Keep my account"
          mutation={deleteAccount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
