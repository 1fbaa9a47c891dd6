import { createContext, use } from "react";
import { hasUsableData } from "../../lib/queryResults";
import ConnectivityBanner from "./ConnectivityBanner";

const IsNestedContext = createContext(false);

/** Shows the offline banner for `query` above `children`, unless an outer scope shows one. */
export default function ConnectivityScope({ query, children }) {
  const isNested = use(IsNestedContext);
  const hasBanner = !isNested && hasUsableData(query);
  return (
    <IsNestedContext value>
      {hasBanner && <ConnectivityBanner updatedAtMs={query.dataUpdatedAt} />}
      {children}
    </IsNestedContext>
  );
}
