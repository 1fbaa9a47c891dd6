import MapPinCheck from "lucide-react-native/icons/map-pin-check";
import Button from "../ui/Button";
import CheckInCelebration from "./CheckInCelebration";

/** `checkIn` is the result of `useCheckIn`. */
export default function CheckInButton({ checkIn, ...buttonProps }) {
  const { status, isSubmitting, submitCheckIn, result, dismissResult } = checkIn;
  const isCheckedIn = status.code === "checkedIn";
  return (
    <>
      <Button
        label={isCheckedIn ? "Checked in" : "Check in"}
        icon={isCheckedIn ? null : MapPinCheck}
        accessibilityHint={status.reason}
        disabled={status.code !== "ready"}
        isBusy={isSubmitting}
        onPress={submitCheckIn}
        {...buttonProps}
      />
      {result && <CheckInCelebration result={result} onClose={dismissResult} />}
    </>
  );
}
