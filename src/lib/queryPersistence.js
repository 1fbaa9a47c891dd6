import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";

export const persistOptions = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: "query-cache.v1" }),
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  dehydrateOptions: {
    // A query whose refetch failed still holds the data that an offline start needs.
    shouldDehydrateQuery: (query) => query.meta?.isPersisted && query.state.data !== undefined,
  },
};
