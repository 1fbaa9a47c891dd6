import { NativeModules, Platform } from "react-native";
import { createNativeError } from "../../tests/support/native/expoModules";
import { useToastStore } from "../stores/toastStore";
import { openDirections, openPhoneSettings, openWebPage } from "./externalApps";

jest.unmock("react-native/Libraries/Linking/Linking");

const DESTINATION = { lat: 30.2672, lng: -97.7431, name: "Søren & Co (patio)" };
const linkingModule = {
  openURL: jest.fn(),
  openSettings: jest.fn(),
  addListener() {},
  removeListeners() {},
};

// jest-expo exposes `Linking` as iOS's LinkingManager.
Object.assign(NativeModules, { IntentAndroid: linkingModule, Linking: linkingModule });

test("openDirections sends the destination to the platform's maps app", async () => {
  await openDirections(DESTINATION);

  expect(linkingModule.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: "https://maps.apple.com/?daddr=30.267200,-97.743100",
      android: "geo:30.267200,-97.743100?q=30.267200,-97.743100(S%C3%B8ren%20%26%20Co%20patio)",
    }),
  );
});

test.each([
  ["a maps app", () => openDirections(DESTINATION), linkingModule.openURL],
  ["a browser", () => openWebPage("https://example.com"), linkingModule.openURL],
  ["your phone's settings", openPhoneSettings, linkingModule.openSettings],
])("a failure to open %s shows a toast", async (expectedText, openApp, nativeMethod) => {
  nativeMethod.mockRejectedValueOnce(createNativeError("EUNSPECIFIED", "Could not open URL"));

  await openApp();

  expect(useToastStore.getState().toast.message).toMatch(expectedText);
});
