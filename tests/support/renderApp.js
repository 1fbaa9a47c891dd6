import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import App from "../../src/App";
import { TOKEN_STORAGE_KEY } from "../../src/hooks/useSessionPersistence";
import { isRealtimeConnected } from "../../src/services/realtimeClient";
import createTestAdapters from "./adapters/createTestAdapters";
import { rehydrateStores, resetAppMemory } from "./appMemory";
import { readStoredEntries } from "./storage";

/**
 * Launches the whole app and returns its adapters.
 *
 * @param {{token?: string, path?: string, adapters?: object}} options A stored session token, a
 *   deep link path such as `gigs/ID`, and adapters that replace the default fakes.
 */
export async function renderApp({ token, path, adapters: adapterOverrides } = {}) {
  const adapters = { ...createTestAdapters(), ...adapterOverrides };
  if (token) await adapters.secureStore.setItem(TOKEN_STORAGE_KEY, token);
  Linking.getInitialURL.mockResolvedValue(path ? `earshot://${path}` : null);
  await rehydrateStores();

  render(<App adapters={adapters} />);
  await screen.findAllByText(/./);
  return adapters;
}

/** Ends the app and launches it again. Only AsyncStorage and `options.adapters` survive. */
export async function restartApp(options) {
  screen.unmount();
  const storedEntries = await readStoredEntries();
  // Resetting a persisted store overwrites its entry, so the entries are written back.
  resetAppMemory();
  await AsyncStorage.multiSet(storedEntries);
  return renderApp(options);
}

export function waitForRealtimeConnection() {
  return waitFor(() => expect(isRealtimeConnected()).toBe(true));
}
