const { version } = require("./package.json");

const BRAND_COLOR = "#047857";
const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]\S*$/;

function validateBuildEnvironment(environment) {
  const { EAS_BUILD_PROFILE: profile, EAS_BUILD_PLATFORM: platform } = environment;
  if (profile !== "development" && !HTTPS_URL_PATTERN.test(environment.EXPO_PUBLIC_API_URL)) {
    throw new Error(`A ${profile} build requires EXPO_PUBLIC_API_URL to be an https:// address.`);
  }
  // Without a key, the Google Maps SDK crashes the app on its first screen.
  if (platform !== "ios" && !environment.GOOGLE_MAPS_ANDROID_API_KEY) {
    throw new Error("An Android build requires GOOGLE_MAPS_ANDROID_API_KEY.");
  }
}

module.exports = function createAppConfig() {
  if (process.env.EAS_BUILD_PROFILE) validateBuildEnvironment(process.env);

  return {
    name: "Earshot",
    slug: "earshot",
    scheme: "earshot",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "light",
    updates: { enabled: false },
    icon: "./assets/icon.png",
    primaryColor: BRAND_COLOR,
    ios: { bundleIdentifier: "app.earshot.mobile", config: { usesNonExemptEncryption: false } },
    android: {
      package: "app.earshot.mobile",
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon.png",
        backgroundColor: BRAND_COLOR,
      },
      // A backup would copy cached messages and fees to Google's servers.
      allowBackup: false,
      // Libraries and the project template declare these. The app needs none of them.
      blockedPermissions: [
        "android.permission.ACCESS_WIFI_STATE",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.RECEIVE_BOOT_COMPLETED",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins: [
      [
        "expo-splash-screen",
        { image: "./assets/adaptive-icon.png", imageWidth: 240, backgroundColor: BRAND_COLOR },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      ["react-native-maps", { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
      [
        "expo-location",
        {
          locationWhenInUsePermission:
            "Earshot uses your location to show gigs near you and to confirm that you are at a gig when you check in.",
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        "expo-calendar",
        {
          calendarPermission:
            "Earshot adds the gigs that you choose to your calendar, and updates or removes them when plans change.",
          remindersPermission: false,
        },
      ],
      [
        "expo-image-picker",
        {
          photosPermission:
            "Earshot uses the photo that you choose for your band, your venue or a venue claim.",
          cameraPermission: "Earshot uses the camera to photograph proof that you run a venue.",
          microphonePermission: false,
        },
      ],
      [
        "expo-audio",
        { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
      ],
      ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
      [
        "@react-native-community/datetimepicker",
        {
          android: {
            datePicker: { colorAccent: { light: BRAND_COLOR } },
            timePicker: {
              headerBackground: { light: BRAND_COLOR },
              numbersSelectorColor: { light: BRAND_COLOR },
            },
          },
        },
      ],
      // Android would mirror the layout in a right-to-left locale, and with it the map's overlays.
      ["expo-localization", { supportsRTL: false }],
    ],
  };
};
