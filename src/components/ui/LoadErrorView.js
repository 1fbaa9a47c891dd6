import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import SearchX from "lucide-react-native/icons/search-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { isAccessRefused } from "../../lib/ApiError";
import EmptyResultView from "./EmptyResultView";

function describeLoadError(error) {
  if (error.isUnreachable) return { icon: WifiOff, title: "No connection" };
  if (error.status === 403) return { icon: Lock, title: "You don't have access" };
  if (error.status === 404) return { icon: SearchX, title: "Not available" };
  return { icon: TriangleAlert, title: "That didn't load" };
}

/** A failed query, with a retry. A retry cannot change a refusal, so that offers the way back. */
export default function LoadErrorView({ query: { error, isFetching, refetch }, isCompact }) {
  const navigation = useNavigation();
  const action =
    isAccessRefused(error) && navigation.canGoBack()
      ? { label: "Go back", onPress: () => navigation.goBack() }
      : { label: "Try again", isBusy: isFetching, onPress: () => refetch() };

  return (
    <EmptyResultView
      {...describeLoadError(error)}
      isError
      isCompact={isCompact}
      message={error.message}
      action={action}
    />
  );
}
