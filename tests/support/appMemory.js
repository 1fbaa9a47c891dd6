import queryClient from "../../src/lib/queryClient";
import { createdStores } from "./mocks/zustandMock";

/** Discards what an ended app process loses: the query cache and every zustand store. */
export function resetAppMemory() {
  queryClient.clear();
  for (const store of createdStores) store.setState(store.getInitialState(), true);
}

/** Reloads persisted zustand stores, as a new app process does. */
export async function rehydrateStores() {
  await Promise.all(createdStores.map((store) => store.persist?.rehydrate()));
}
