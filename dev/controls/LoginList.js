import { useMutation } from "@tanstack/react-query";
import Guitar from "lucide-react-native/icons/guitar";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Store from "lucide-react-native/icons/store";
import Ticket from "lucide-react-native/icons/ticket";
import { ActivityIndicator } from "react-native";
import DetailRow from "../../src/components/ui/DetailRow";
import StatusPill from "../../src/components/ui/StatusPill";
import { colors } from "../../src/constants/theme";
import { useCurrentUserQuery, useVerifyCodeMutation } from "../../src/hooks/useAccount";
import { requestSignInCode } from "../../src/services/accountApi";
import logins from "../demo/logins.json";
import { getLatestCode, resetRateLimits } from "./developmentApi";

const BIRTH_DATE = "1990-01-01";
const ROLE_ICONS = { audience: Ticket, band: Guitar, venue: Store, moderator: ShieldCheck };

/** Signs in through the real flow: it requests a code, reads the email and verifies the code. */
export default function LoginList({ onSignIn }) {
  const { data: currentUser } = useCurrentUserQuery();
  const verification = useVerifyCodeMutation();
  const signIn = useMutation({
    async mutationFn({ email, displayName }) {
      await resetRateLimits(email);
      await requestSignInCode(email);
      const { code } = await getLatestCode(email);
      // The server reads the name and date of birth only if the account does not exist.
      await verification.mutateAsync({ email, code, displayName, birthDate: BIRTH_DATE });
    },
    onSuccess: onSignIn,
    meta: { invalidates: [] },
  });

  return logins.map(({ email, displayName, role, summary }) => (
    <DetailRow
      key={email}
      aria-label={`Sign in as ${displayName}`}
      icon={ROLE_ICONS[role]}
      title={displayName}
      subtitle={summary}
      disabled={signIn.isPending}
      onPress={() => signIn.mutate({ email, displayName })}
    >
      {signIn.isPending && signIn.variables.email === email && (
        <ActivityIndicator color={colors.primary} />
      )}
      {currentUser?.email === email && <StatusPill tone="success" label="Signed in" />}
    </DetailRow>
  ));
}
