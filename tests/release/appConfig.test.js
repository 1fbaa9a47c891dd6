import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import createAppConfig from "../../app.config";
import easConfig from "../../eas.json";
import { dependencies } from "../../package.json";

/** Gradle merges each library's manifest into the app's, which introspection does not. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, "utf8"))
    .flatMap((xml) => xml.match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? []);
}

const getAndroidName = (element) => element.$["android:name"];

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

  test("no iOS purpose string is a library's default", () => {
    expect(JSON.stringify(infoPlist)).not.toContain("Allow $(PRODUCT_NAME)");
  });

  test("Android declares only the permissions in use", () => {
    const elements = androidManifest["uses-permission"];
    const blockedNames = elements
      .filter(({ $ }) => $["tools:node"] === "remove")
      .map(getAndroidName);
    const permissions = [...new Set([...elements.map(getAndroidName), ...listLibraryPermissions()])]
      .filter((name) => !blockedNames.includes(name))
      .map((name) => name.replace("android.permission.", ""));

    expect(permissions.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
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

  test("Android plays audio in the background", () => {
    expect(androidManifest.application[0].service).toMatchObject([
      { $: { "android:foregroundServiceType": "mediaPlayback" } },
    ]);
  });

  test("Android opens earshot:// links", () => {
    const [activity] = androidManifest.application[0].activity;
    const linkPatterns = activity["intent-filter"].flatMap(({ data = [] }) => data);

    expect(linkPatterns).toContainEqual({ $: { "android:scheme": "earshot" } });
  });

  test("Android keeps the app's storage out of backups", () => {
    expect(androidManifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  test("iOS opens earshot:// links", () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("earshot");
  });
});

test("the icon, the adaptive icon and the splash image exist", () => {
  const { icon, android, plugins } = createAppConfig();
  const splashImage = Object.fromEntries(plugins)["expo-splash-screen"].image;
  const imagePaths = [icon, android.adaptiveIcon.foregroundImage, splashImage];

  expect(imagePaths.filter((imagePath) => !existsSync(imagePath))).toStrictEqual([]);
});

test("EAS has development, preview and production profiles", () => {
  expect(Object.keys(easConfig.build)).toEqual(["development", "preview", "production"]);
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
    ["production", "https://"],
    ["production", "https://api.example.com "],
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
