import { useEffect, useState } from "react";
import CodeStep from "../../components/auth/CodeStep";
import EmailStep from "../../components/auth/EmailStep";
import ProfileStep from "../../components/auth/ProfileStep";
import RoleStep from "../../components/auth/RoleStep";
import SuspendedStep from "../../components/auth/SuspendedStep";
import Screen from "../../components/ui/Screen";
import ScreenHeader from "../../components/ui/ScreenHeader";
import { useAuthStore } from "../../stores/authStore";

/** Runs the action that opened Sign in, or drops it if the guest left without signing in. */
function settlePendingAction() {
  const { token, pendingAction } = useAuthStore.getState();
  useAuthStore.setState({ pendingAction: null });
  if (token) pendingAction?.();
}

export default function SignInScreen({ navigation, route }) {
  const [{ step, email, code }, setProgress] = useState({ step: "email", email: "" });
  const showEmailStep = () => setProgress({ step: "email", email });
  const isSigningUp = step === "profile" || step === "roles";

  useEffect(() => settlePendingAction, []);

  function continueAfterProfile() {
    if (route.params?.skipsRoleStep) navigation.goBack();
    else setProgress({ step: "roles" });
  }

  function finishSignUp({ hasBookingRole }) {
    if (hasBookingRole && !useAuthStore.getState().pendingAction) {
      navigation.popTo("Tabs", { screen: "Bookings" });
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <ScreenHeader title={isSigningUp ? "Create account" : "Sign in"} />
      {step === "email" && (
        <EmailStep
          initialEmail={email}
          onCodeSent={(recipient) => setProgress({ step: "code", email: recipient })}
        />
      )}
      {step === "code" && (
        <CodeStep
          email={email}
          onSignedIn={() => navigation.goBack()}
          onNextStep={(nextStep, validCode) =>
            setProgress({ step: nextStep, email, code: validCode })
          }
          onChangeEmail={showEmailStep}
        />
      )}
      {step === "profile" && (
        <ProfileStep
          email={email}
          code={code}
          onSignedUp={continueAfterProfile}
          onRestart={showEmailStep}
        />
      )}
      {step === "suspended" && (
        <SuspendedStep
          credentials={{ email, code }}
          onDeleted={() => navigation.goBack()}
          onRestart={showEmailStep}
        />
      )}
      {step === "roles" && <RoleStep onDone={finishSignUp} />}
    </Screen>
  );
}
