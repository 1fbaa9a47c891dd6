import { Platform } from "react-native";

/** A `describe` that exists on one preset only, so that the other reports no skipped tests. */
export function describeOnPlatform(platform, defineTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
