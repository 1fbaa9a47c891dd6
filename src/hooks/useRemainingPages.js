import { useEffect } from "react";

/** Loads the following pages of a `usePagedQuery`, until it holds `maxItemCount` items. */
export default function useRemainingPages(query, maxItemCount = Infinity) {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const loadedCount = data?.items.length;
  const shouldLoad = hasNextPage && !isFetching && !isError && loadedCount < maxItemCount;

  useEffect(() => {
    if (shouldLoad) fetchNextPage({ cancelRefetch: false });
  }, [shouldLoad, loadedCount, fetchNextPage]);
}
