import { createContext, use } from "react";
import { isAccessRefused } from "../../lib/ApiError";
import CardListSkeleton from "../skeletons/CardListSkeleton";
import ConnectivityBanner from "./ConnectivityBanner";
import LoadErrorView from "./LoadErrorView";

// Only the outermost QueryView shows the offline banner.
const IsNestedContext = createContext(false);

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
  const isNested = use(IsNestedContext);

  if (error && (data === undefined || isAccessRefused(error))) {
    return wrapPlaceholder(<LoadErrorView query={query} />);
  }
  if (data === undefined) return wrapPlaceholder(skeleton);
  return (
    <IsNestedContext value>
      {!isNested && <ConnectivityBanner updatedAtMs={query.dataUpdatedAt} />}
      {children(data)}
    </IsNestedContext>
  );
}
