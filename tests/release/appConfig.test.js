import { execFileSync } from "node:child_process";
import createAppConfig from "../../app.config";

describe("the introspected native configuration", () => {
  let infoPlist;
  let androidManifest;

  beforeAll(() => {
    const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"]);
    const { ios, android } = JSON.parse(output)._internal.modResults;
    infoPlist = ios.infoPlist;
    androidManifest = android.manifest.manifest;
  });

  test("iOS declares only the permissions in use", () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(usageKeys.sort()).toEqual([
      "NSCalendarsFullAccessUsageDescription",
      "NSCalendarsUsageDescription",
      "NSCameraUsageDescription",
      // expo-dev-client adds this key, and removes it from release builds.
      "NSLocalNetworkUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test("Android declares only the permissions in use", () => {
    const permissions = androidManifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

    expect(permissions.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "READ_CALENDAR",
      "VIBRATE",
      "WRITE_CALENDAR",
      // expo-image-picker needs this for the camera on Android 9 and older.
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("iOS plays audio in the background", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["audio"]);
  });

  test("iOS opens earshot:// links", () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("earshot");
  });
});

describe("an EAS build", () => {
  const VALID_ENVIRONMENT = {
    EAS_BUILD_PROFILE: "production",
    EAS_BUILD_PLATFORM: "android",
    EXPO_PUBLIC_API_URL: "https://api.example.com",
    GOOGLE_MAPS_ANDROID_API_KEY: "key",
  };

  function setEnvironment(overrides) {
    jest.replaceProperty(process, "env", { ...VALID_ENVIRONMENT, ...overrides });
  }

  afterEach(() => jest.restoreAllMocks());

  test.each([
    ["production", undefined],
    ["production", "http://api.example.com"],
    ["preview", "http://api.example.com"],
  ])("for %s refuses the API address %s", (profile, apiUrl) => {
    setEnvironment({ EAS_BUILD_PROFILE: profile, EXPO_PUBLIC_API_URL: apiUrl });

    expect(createAppConfig).toThrow("EXPO_PUBLIC_API_URL");
  });

  test("for development needs no API address", () => {
    setEnvironment({ EAS_BUILD_PROFILE: "development", EXPO_PUBLIC_API_URL: undefined });

    expect(createAppConfig().name).toBe("Earshot");
  });

  test.each(["development", "production"])(
    "for %s on Android names a missing Google Maps key",
    (profile) => {
      setEnvironment({ EAS_BUILD_PROFILE: profile, GOOGLE_MAPS_ANDROID_API_KEY: undefined });

      expect(createAppConfig).toThrow("GOOGLE_MAPS_ANDROID_API_KEY");
    },
  );

  test("for iOS needs no Google Maps key", () => {
    setEnvironment({ EAS_BUILD_PLATFORM: "ios", GOOGLE_MAPS_ANDROID_API_KEY: undefined });

    expect(createAppConfig().name).toBe("Earshot");
  });
});
