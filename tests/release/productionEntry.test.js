import * as NetInfo from "@react-native-community/netinfo";
import { fireEvent, render, screen } from "@testing-library/react-native";
import ExpoLocation from "expo-location/build/ExpoLocation";
import NotificationsEmitter from "expo-notifications/build/NotificationsEmitterModule";
import ExpoSecureStore from "expo-secure-store/build/ExpoSecureStore";
import { AppRegistry, NativeModules } from "react-native";
import { pressControl } from "../support/interactions";
import { setUpStubServer } from "../support/servers";

// jest-expo mocks the other native modules that the device adapters import.
jest.unmock("react-native-svg");
jest.mock("expo/src/environment/ExpoGo", () => ({ isRunningInExpoGo: () => false }));
jest.mock("expo-notifications/build/NotificationChannelGroupManager", () => ({}));
jest.mock("expo-notifications/build/NotificationChannelManager", () => ({
  setNotificationChannelAsync: jest.fn(),
}));
jest.mock("../../node_modules/expo-calendar/src/ExpoCalendar", () => ({
  ExpoCalendar: class {},
  ExpoCalendarAttendee: class {},
  ExpoCalendarEvent: class {},
  ExpoCalendarReminder: class {},
  getCalendarPermissions: async () => ({ granted: false }),
}));

const EMPTY_NATIVE_MODULE_NAMES = [
  "RNCDatePicker",
  "RNCMaterialDatePicker",
  "RNCMaterialTimePicker",
  "RNCTimePicker",
  "RNMapsAirModule",
];
const FIX = { coords: { latitude: 30.267, longitude: -97.743, accuracy: 10 } };

const server = setUpStubServer();
let RootComponent;

beforeAll(() => {
  for (const name of EMPTY_NATIVE_MODULE_NAMES) NativeModules[name] = {};
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  require("../../index");
  const [, getRootComponent] = registerComponent.mock.lastCall;
  RootComponent = getRootComponent();
});

beforeEach(() => {
  ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  ExpoLocation.getLastKnownPositionAsync.mockResolvedValue(FIX);
  ExpoSecureStore.getValueWithKeyAsync.mockResolvedValue(null);
  NotificationsEmitter.getLastNotificationResponse.mockReturnValue(null);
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
  ExpoSecureStore.getValueWithKeyAsync.mockResolvedValue(server.token);
  server.setResponse("GET /me", { displayName: "Noor Vale" });
  render(<RootComponent />);

  await pressControl("tab", "Profile");

  expect(await screen.findByRole("button", { name: /Display name/ })).toHaveTextContent(
    /Noor Vale/,
  );
});

test("NetInfo sends no reachability request", () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});
