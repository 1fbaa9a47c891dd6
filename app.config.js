const { version } = require("./package.json");

const BRAND_COLOR = "#047857";

function validateReleaseEnvironment(environment) {
  if (!environment.EXPO_PUBLIC_API_URL?.startsWith("https://")) {
    throw new Error("A production build requires EXPO_PUBLIC_API_URL to be an https:// address.");
  }
  if (environment.EAS_BUILD_PLATFORM !== "ios" && !environment.GOOGLE_MAPS_ANDROID_API_KEY) {
    throw new Error("A production Android build requires GOOGLE_MAPS_ANDROID_API_KEY.");
  }
}

module.exports = function createAppConfig() {
  if (process.env.EAS_BUILD_PROFILE === "production") validateReleaseEnvironment(process.env);

  return {
    name: "Earshot",
    slug: "earshot",
    scheme: "earshot",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "light",
    icon: "./assets/icon.png",
    ios: { bundleIdentifier: "app.earshot.mobile", config: { usesNonExemptEncryption: false } },
    android: {
      package: "app.earshot.mobile",
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon.png",
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: [
      [
        "expo-splash-screen",
        { image: "./assets/adaptive-icon.png", imageWidth: 240, backgroundColor: BRAND_COLOR },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      ["react-native-maps", { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
      "@react-native-community/datetimepicker",
      "expo-localization",
    ],
  };
};
