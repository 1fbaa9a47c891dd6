import { useNavigation } from "@react-navigation/native";
import { useAuthStore } from "../stores/authStore";

/** Returns a function that runs an action at once, or after a guest has signed in. */
export default function useRequireAccount() {
  const navigation = useNavigation();

  return function requireAccount(action, { skipsRoleStep } = {}) {
    if (useAuthStore.getState().token) {
      action();
      return;
    }
    useAuthStore.setState({ pendingAction: action });
    navigation.navigate("SignIn", { skipsRoleStep });
  };
}
