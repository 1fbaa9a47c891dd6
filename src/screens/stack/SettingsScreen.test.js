import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { jwtDecode } from "jwt-decode";
import createFakeSharing from "../../../tests/support/adapters/createFakeSharing";
import { pressButton } from "../../../tests/support/interactions";
import { setNetworkConnected } from "../../../tests/support/network";
import { renderApp, restartApp } from "../../../tests/support/renderApp";
import { setUpStubServer } from "../../../tests/support/servers";
import { readStoredText } from "../../../tests/support/storage";
import { TOKEN_STORAGE_KEY } from "../../hooks/useSessionPersistence";
import { UNREVOKED_TOKEN_STORAGE_KEY } from "../../hooks/useSessionRevocation";
import { getAccountStorageKey } from "../../lib/accountStorage";

const EMAIL = "noor@example.com";
const UNSENT_BODY = "Load-in at six?";

const server = setUpStubServer();

beforeEach(() => {
  server.setResponse("GET /me", { email: EMAIL });
});

async function openSettingsWithUnsentMessage() {
  const message = { clientMessageId: "1", applicationId: "2", body: UNSENT_BODY, failure: null };
  const storageKey = getAccountStorageKey(jwtDecode(server.token).sub, "outbox");
  await AsyncStorage.setItem(storageKey, JSON.stringify([message]));
  setNetworkConnected(false);
  await renderApp({ token: server.token, path: "settings" });
  await screen.findByText(EMAIL);
}

test("a guest reaches the attributions from Profile", async () => {
  await renderApp({ path: "profile" });

  await pressButton("Settings");
  await pressButton(/About Earshot/);

  expect(await screen.findByText(/^Place and postcode data from GeoNames/)).toBeOnTheScreen();
});

async function signOut() {
  const adapters = await renderApp({ token: server.token, path: "settings" });
  await waitFor(async () => expect(await readStoredText()).toContain(EMAIL));
  await pressButton(/Sign out/);
  await screen.findByText("You're signed out");
  return adapters;
}

test("sign-out removes the token", async () => {
  const { secureStore } = await signOut();

  expect(await secureStore.getItem(TOKEN_STORAGE_KEY)).toBeNull();
});

test("sign-out removes the cached account", async () => {
  await signOut();

  await waitFor(async () => expect(await readStoredText()).not.toContain(EMAIL));
});

test("sign-out deletes the shared files", async () => {
  const { sharing } = await signOut();

  expect(sharing.deleteSharedFiles).toHaveBeenCalled();
});

test("sign-out asks first when a message is unsent", async () => {
  await openSettingsWithUnsentMessage();

  await pressButton(/Sign out/);

  expect(await screen.findByText("You have 1 unsent message")).toBeOnTheScreen();
  expect(server.getRequests("POST /auth/sign-out")).toEqual([]);
});

test("a confirmed sign-out deletes the unsent message", async () => {
  await openSettingsWithUnsentMessage();

  await pressButton(/Sign out/);
  await pressButton("Sign out anyway");

  await screen.findByText("You're signed out");
  expect(await readStoredText()).not.toContain(UNSENT_BODY);
});

function waitForRevocation({ secureStore }) {
  return waitFor(async () =>
    expect(await secureStore.getItem(UNREVOKED_TOKEN_STORAGE_KEY)).toBeNull(),
  );
}

test("a sign-out without a connection is sent after a restart", async () => {
  server.setSwitches({ isUnreachable: true });
  const adapters = await renderApp({ token: server.token, path: "settings" });
  await pressButton(/Sign out/);
  await screen.findByText("You're signed out");
  expect(await adapters.secureStore.getItem(UNREVOKED_TOKEN_STORAGE_KEY)).toBe(server.token);
  server.setSwitches({ isUnreachable: false });

  await restartApp({ adapters });

  await waitForRevocation(adapters);
});

test("sign-out discards a token that is already revoked", async () => {
  server.setRefusal("POST /auth/sign-out", 401, { code: "unauthenticated", message: "Sign in." });

  await waitForRevocation(await signOut());
});

test("sign-out revokes the token at once if secure store cannot save it", async () => {
  const { secureStore } = await renderApp({ token: server.token, path: "settings" });
  jest.spyOn(secureStore, "setItem").mockRejectedValue(new Error("Keystore unavailable"));

  await pressButton(/Sign out/);

  await screen.findByText("You're signed out");
  expect(server.getRequests("POST /auth/sign-out")).toHaveLength(1);
});

test("a failed deletion shows the cause and keeps the session", async () => {
  server.setRefusal("DELETE /me", 503, { code: "database_unavailable", message: "Try later." });
  const { secureStore } = await renderApp({ token: server.token, path: "settings/delete-account" });

  await pressButton("Delete my account");
  await pressButton("Delete for good");

  expect(await screen.findByText("Try later.")).toBeOnTheScreen();
  expect(await secureStore.getItem(TOKEN_STORAGE_KEY)).not.toBeNull();
});

test("an export that cannot be saved shows an error", async () => {
  const sharing = createFakeSharing();
  sharing.shareJson.mockRejectedValue(new Error("ENOSPC"));
  await renderApp({ token: server.token, path: "settings", adapters: { sharing } });

  await pressButton(/Export my data/);

  expect(await screen.findByText(/We couldn't save the file/)).toBeOnTheScreen();
});
