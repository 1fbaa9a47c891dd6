import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { OFFLINE_BOOKING_OPTIONS, persistOptions } from "./queryPersistence";

const PUBLIC_META = { isPersisted: true, isPublic: true };
// Each character takes 3 bytes in UTF-8.
const LARGE_TEXT = "音".repeat(250_000);

let queryClient;

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
});

function addQuery(name, meta, state) {
  const query = queryClient.getQueryCache().build(queryClient, { queryKey: [name], meta });
  query.setState({ status: "success", dataUpdatedAt: 1, ...state });
}

/** Saves the cache, and returns the data that a new process restores, by query name. */
async function saveAndRestoreCache() {
  const restoredClient = new QueryClient();
  await persistQueryClientSave({ ...persistOptions, queryClient });
  await persistQueryClientRestore({ ...persistOptions, queryClient: restoredClient });
  return Object.fromEntries(restoredClient.getQueriesData({}));
}

describe("a cache that exceeds the size limit", () => {
  beforeEach(() => {
    addQuery("plans", { isPersisted: true }, { data: LARGE_TEXT, dataUpdatedAt: 1 });
    addQuery("olderSearch", PUBLIC_META, { data: LARGE_TEXT, dataUpdatedAt: 2 });
    addQuery("newerSearch", PUBLIC_META, { data: LARGE_TEXT, dataUpdatedAt: 3 });
  });

  test("is stored in under 2 MB", async () => {
    await saveAndRestoreCache();

    expect(Buffer.byteLength(await AsyncStorage.getItem("query-cache.v1"))).toBeLessThan(2_000_000);
  });

  test("loses its oldest public data first", async () => {
    expect(Object.keys(await saveAndRestoreCache())).toEqual(["plans", "newerSearch"]);
  });

  test("loses an old thread before a newer search", async () => {
    addQuery("thread", OFFLINE_BOOKING_OPTIONS.meta, { data: LARGE_TEXT, dataUpdatedAt: 2 });

    expect(Object.keys(await saveAndRestoreCache())).toEqual(["plans", "newerSearch"]);
  });
});

test("a paged query is cut to maxPersistedPages", async () => {
  const data = { pages: ["first", "second"], pageParams: [null, "cursor"] };
  addQuery("search", { ...PUBLIC_META, maxPersistedPages: 1 }, { data });

  expect(await saveAndRestoreCache()).toEqual({ search: { pages: ["first"], pageParams: [null] } });
});

test("data survives a failed refetch, unless the server refused it", async () => {
  addQuery("unreachable", PUBLIC_META, { data: "gig", status: "error", error: {} });
  addQuery("removed", PUBLIC_META, { data: "gig", status: "error", error: { status: 404 } });

  expect(await saveAndRestoreCache()).toEqual({ unreachable: "gig" });
});
