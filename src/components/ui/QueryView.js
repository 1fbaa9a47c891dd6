import { hasUsableData } from "../../lib/queryResults";
import CardListSkeleton from "../skeletons/CardListSkeleton";
import ConnectivityScope from "./ConnectivityScope";
import LoadErrorView from "./LoadErrorView";

/** Renders a query's loading, error and offline states, and otherwise `children(data)`. */
export default function QueryView({
  query,
  skeleton = <CardListSkeleton />,
  errorView = <LoadErrorView query={query} />,
  children,
}) {
  if (!hasUsableData(query)) return query.error ? errorView : skeleton;
  return <ConnectivityScope query={query}>{children(query.data)}</ConnectivityScope>;
}
