import * as Haptics from "expo-haptics";

/** Haptic feedback is optional, so its failure is neither shown nor reported. */
function ignoreFailure(request) {
  Promise.allSettled([request]);
}

export function playSuccessHaptic() {
  ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}

export function playErrorHaptic() {
  ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
}

export function playAwardHaptic() {
  ignoreFailure(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy));
}
