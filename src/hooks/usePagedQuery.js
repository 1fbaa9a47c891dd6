import { useInfiniteQuery } from "@tanstack/react-query";

function mergePages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/**
 * Queries an `{items, nextCursor}` route. `data` is the first page with the items of every loaded
 * page. `fetchPage` receives the cursor.
 */
export default function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    ...options,
  });
}
