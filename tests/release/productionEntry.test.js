import "../support/native/calendar";
import "../support/native/turboModules";
import * as NetInfo from "@react-native-community/netinfo";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { AppRegistry } from "react-native";
import { TOKEN_STORAGE_KEY } from "../../src/hooks/useSessionPersistence";
import { pressControl } from "../support/interactions";
import { buildNativeLocation, locationModule } from "../support/native/location";
import { responseModule } from "../support/native/notifications";
import { secureStoreModule } from "../support/native/secureStore";
import { buildGigFixture } from "../support/planFixtures";
import { setUpStubServer } from "../support/servers";

jest.unmock("react-native-svg");

const POSITION = { lat: 30.267, lng: -97.743, accuracyMeters: 10 };

const server = setUpStubServer();
let RootComponent;

beforeAll(() => {
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  require("../../index");
  const [, getRootComponent] = registerComponent.mock.lastCall;
  RootComponent = getRootComponent();
});

beforeEach(() => {
  locationModule.getLastKnownPositionAsync.mockResolvedValue(buildNativeLocation(POSITION));
});

test("the native map shows the phone's position", async () => {
  render(<RootComponent />);
  await screen.findByRole("tab", { name: "Map" });

  fireEvent(screen.UNSAFE_getByType("RNMapsMapView"), "mapReady");

  expect(await screen.findByLabelText("Your location")).toBeOnTheScreen();
});

test("the first search is around the phone's position", async () => {
  server.setResponse("GET /gigs", { totalCount: 1 });

  render(<RootComponent />);

  await screen.findByText("1 gig");
  expect(server.getRequests("GET /gigs")[0].query).toMatchObject({ lat: "30.267", lng: "-97.743" });
});

test("the token in the keychain restores the session", async () => {
  secureStoreModule.setValueWithKeySync(server.token, TOKEN_STORAGE_KEY);
  server.setResponse("GET /me", { displayName: "Noor Vale" });
  render(<RootComponent />);

  await pressControl("tab", "Profile");

  expect(await screen.findByRole("button", { name: /Display name/ })).toHaveTextContent(
    /Noor Vale/,
  );
});

test("the notification that launched the app opens its screen", async () => {
  const gig = buildGigFixture(server);
  server.setResponse("GET /gigs/{gig_id}", gig);
  const notificationJson = JSON.stringify({ id: "n1", type: "gig_changed", gigId: gig.id });
  const notification = { request: { content: { data: { notificationJson } } } };
  responseModule.getLastNotificationResponse.mockReturnValueOnce({ notification });
  secureStoreModule.setValueWithKeySync(server.token, TOKEN_STORAGE_KEY);

  render(<RootComponent />);

  expect(await screen.findByRole("heading", { name: gig.bandName })).toBeOnTheScreen();
});

test("NetInfo sends no reachability request", () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});
