import { MutationCache, QueryClient } from "@tanstack/react-query";
import { showErrorToast } from "../stores/toastStore";
import { isConflict } from "./ApiError";

const MAX_DATA_AGE_MS = 60_000;

/**
 * The end of a session removes every query that is not public. A key also needs the user's id if
 * its query is persisted or stays mounted outside an AccountGate.
 *
 * Query `meta`:
 * - `isPublic`: the data is the same for every user, so it survives a change of account.
 * - `isPersisted`: the data is stored on the phone for offline use.
 * - `maxPersistedPages`: how many pages of a paged query are stored.
 * - `isEvictable`: a full cache drops the data by age, as it does public data.
 *
 * Mutation `meta`:
 * - `invalidates`: the query keys to refetch after success. The default is every query.
 * - `showsErrorInline`: the caller shows the error, so no toast appears.
 *
 * A mutation that fails with a conflict refetches every query.
 */
const queryClient = new QueryClient({
  defaultOptions: {
    // networkMode "always" fails an offline request at once instead of pausing it.
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount < 1 && error.status >= 500,
    },
    mutations: { networkMode: "always", gcTime: 0 },
  },
  mutationCache: new MutationCache({
    onSuccess(data, variables, onMutateResult, mutation) {
      const everyQueryKey = [];
      for (const queryKey of mutation.meta?.invalidates ?? [everyQueryKey]) {
        queryClient.invalidateQueries({ queryKey });
      }
    },
    onError(error, variables, onMutateResult, mutation) {
      if (!mutation.meta?.showsErrorInline) showErrorToast(error);
      if (isConflict(error)) queryClient.invalidateQueries();
    },
  }),
});

/** Tabs and covered screens stay mounted, and no event reports a change such as a filled offer. */
export function invalidateOutdatedQueries() {
  queryClient.invalidateQueries({
    fetchStatus: "idle",
    predicate: (query) =>
      query.options.staleTime === undefined && query.isStaleByTime(MAX_DATA_AGE_MS),
  });
}

export function removePrivateQueries() {
  queryClient.removeQueries({ predicate: (query) => !query.meta?.isPublic });
}

export default queryClient;
