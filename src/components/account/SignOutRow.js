import { useNavigation } from "@react-navigation/native";
import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { colors } from "../../constants/theme";
import { useCurrentUserQuery, useSignOutMutation } from "../../hooks/useAccount";
import { useUnsentMessageCount } from "../../stores/outboxStore";
import { showToast } from "../../stores/toastStore";
import { formatCount } from "../../utils/numberFormats";
import DetailRow from "../ui/DetailRow";
import Dialog from "../ui/Dialog";

export default function SignOutRow() {
  const navigation = useNavigation();
  const { data: user } = useCurrentUserQuery();
  const unsentMessageCount = useUnsentMessageCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: signOut, isPending } = useSignOutMutation({
    onSuccess() {
      navigation.popTo("Tabs");
      showToast("You're signed out");
    },
  });

  return (
    <>
      <DetailRow
        icon={LogOut}
        tone="neutral"
        title="Sign out"
        subtitle={user?.email}
        aria-busy={isPending}
        disabled={isPending}
        onPress={() => (unsentMessageCount > 0 ? setIsConfirming(true) : signOut())}
      >
        {isPending && <ActivityIndicator color={colors.primary} />}
      </DetailRow>
      {isConfirming && (
        <Dialog
          icon={LogOut}
          tone="danger"
          title={`You have ${formatCount(unsentMessageCount, "unsent message")}`}
          message="Signing out deletes unsent messages from this phone."
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          isBusy={isPending}
          onConfirm={() => signOut()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
