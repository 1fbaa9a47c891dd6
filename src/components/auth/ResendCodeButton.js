import { useState } from "react";
import { useRequestCodeMutation } from "../../hooks/useAccount";
import useCurrentTime from "../../hooks/useCurrentTime";
import { showToast } from "../../stores/toastStore";
import TextButton from "../ui/TextButton";

const RESEND_DELAY_SECONDS = 30;

export default function ResendCodeButton({ email }) {
  const requestCode = useRequestCodeMutation();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const elapsedSeconds = Math.max(0, Math.floor((useCurrentTime(1000) - sentAtMs) / 1000));
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess() {
        setSentAtMs(Date.now());
        showToast("We sent you a new code.");
      },
    });
  }

  return (
    <TextButton
      label={remainingSeconds > 0 ? `New code in ${remainingSeconds} s` : "Send a new code"}
      disabled={remainingSeconds > 0 || requestCode.isPending}
      onPress={resendCode}
    />
  );
}
