import { useNavigation } from "@react-navigation/native";
import LogIn from "lucide-react-native/icons/log-in";
import { Fragment } from "react";
import { useUserId } from "../../stores/authStore";
import EmptyResultView from "../ui/EmptyResultView";

/** Shows a guest the signed-out state. `children` remount when the account changes. */
export default function AccountGate({
  illustration,
  title = "Sign in to continue",
  message = "It's free, and takes only an email address.",
  children,
}) {
  const navigation = useNavigation();
  const userId = useUserId();
  if (userId) return <Fragment key={userId}>{children}</Fragment>;
  return (
    <EmptyResultView
      icon={LogIn}
      illustration={illustration}
      title={title}
      message={message}
      action={{ label: "Sign in", onPress: () => navigation.navigate("SignIn") }}
    />
  );
}
