import { isAccessRefused } from "./ApiError";

/** Loaded data outlives a failed refetch, unless the server now refuses it. */
export function hasUsableData({ data, error }) {
  return data !== undefined && !isAccessRefused(error);
}

/** Presents `queries` to a QueryView as one. `combineData` receives their data once all have it. */
export function combineQueries(queries, combineData) {
  const results = queries.map((query) => query.data);
  return {
    data: results.includes(undefined) ? undefined : combineData(...results),
    dataUpdatedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    error: queries.find((query) => query.error)?.error,
    isFetching: queries.some((query) => query.isFetching),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
