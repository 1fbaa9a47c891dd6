import SearchX from "lucide-react-native/icons/search-x";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { isAccessRefused } from "../../lib/ApiError";
import CardListSkeleton from "../skeletons/CardListSkeleton";
import ConnectivityBanner from "./ConnectivityBanner";
import EmptyResultView from "./EmptyResultView";

function describeLoadError(error) {
  if (error.isUnreachable) return { icon: WifiOff, title: "No connection" };
  if (error.status === 404) return { icon: SearchX, title: "Not available" };
  return { icon: TriangleAlert, title: "That didn't load" };
}

/**
 * Renders a query's loading, error and offline states, and otherwise `children(data)`.
 * Loaded data outlives a failed refetch, unless the server now refuses it.
 */
export default function QueryView({
  query,
  skeleton = <CardListSkeleton />,
  wrapPlaceholder = (placeholder) => placeholder,
  children,
}) {
  const { data, error } = query;

  if (error && (data === undefined || isAccessRefused(error))) {
    return wrapPlaceholder(
      <EmptyResultView
        {...describeLoadError(error)}
        isError
        message={error.message}
        action={{ label: "Try again", isBusy: query.isFetching, onPress: () => query.refetch() }}
      />,
    );
  }
  if (data === undefined) return wrapPlaceholder(skeleton);
  return (
    <>
      <ConnectivityBanner updatedAtMs={query.dataUpdatedAt} />
      {children(data)}
    </>
  );
}
