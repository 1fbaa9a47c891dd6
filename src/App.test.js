import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { getUnixTime } from "date-fns/getUnixTime";
import FakeMapView from "../tests/support/adapters/FakeMapView";
import { pressButton } from "../tests/support/interactions";
import { renderApp, restartApp } from "../tests/support/renderApp";
import { setUpStubServer } from "../tests/support/servers";
import { TOKEN_STORAGE_KEY } from "./hooks/useSessionPersistence";

const server = setUpStubServer();

function buildToken(remainingDays) {
  const claims = { sub: "user-id", exp: getUnixTime(addDays(new Date(), remainingDays)) };
  return `header.${Buffer.from(JSON.stringify(claims)).toString("base64url")}.signature`;
}

function waitForStoredToken({ secureStore }, expectedToken) {
  return waitFor(async () =>
    expect(await secureStore.getItem(TOKEN_STORAGE_KEY)).toBe(expectedToken),
  );
}

test("a token near its expiry is refreshed at launch", async () => {
  const refreshedToken = buildToken(30);
  server.setResponse("POST /auth/refresh", { token: refreshedToken });

  const adapters = await renderApp({ token: buildToken(2) });

  await waitForStoredToken(adapters, refreshedToken);
});

test("a token that the server refuses is removed", async () => {
  server.setRefusal("POST /auth/refresh", 401, { code: "unauthenticated", message: "Sign in." });

  const adapters = await renderApp({ token: buildToken(-1) });

  await waitForStoredToken(adapters, null);
});

test("a secure store failure launches the app as a guest", async () => {
  const secureStore = { getItem: () => Promise.reject(new Error("keychain locked")) };

  await renderApp({ path: "plans", adapters: { secureStore } });

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test("a launch without a token deletes the stored data of the last account", async () => {
  const readStoredCache = () => AsyncStorage.getItem("query-cache.v1");
  server.setResponse("GET /me", { displayName: "Noor Vale" });
  await renderApp({ token: buildToken(30) });
  await waitFor(async () => expect(await readStoredCache()).toContain("Noor Vale"));

  await restartApp();

  await waitFor(async () => expect(await readStoredCache()).not.toContain("Noor Vale"));
});

describe("a render error", () => {
  const renderError = new Error("render failed");
  const MapView = jest.fn();

  beforeEach(() => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    MapView.mockImplementation(() => {
      throw renderError;
    });
  });

  afterEach(() => console.error.mockRestore());

  test("is reported", async () => {
    const { crashReporter } = await renderApp({ adapters: { MapView } });

    await screen.findByText("Something went wrong");
    expect(crashReporter.reportError).toHaveBeenCalledWith(renderError);
  });

  test("can be recovered from", async () => {
    await renderApp({ adapters: { MapView } });
    await screen.findByText("Something went wrong");
    MapView.mockImplementation((props) => <FakeMapView {...props} />);

    await pressButton("Start again");

    expect(await screen.findByRole("tab", { name: "Map" })).toBeOnTheScreen();
  });
});
