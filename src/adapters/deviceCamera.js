import { requestCameraPermissionsAsync } from "expo-image-picker";

export default {
  /** A failed request counts as denied, because the phone's settings can still grant access. */
  requestPermission() {
    return requestCameraPermissionsAsync().then(
      ({ granted }) => granted,
      () => false,
    );
  },
};
