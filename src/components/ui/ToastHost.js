import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import { useEffect, useId } from "react";
import { AccessibilityInfo, Pressable, StyleSheet } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, shadows, sizes } from "../../constants/theme";
import useScreenSize from "../../hooks/useScreenSize";
import { hideToast, useToastStore } from "../../stores/toastStore";
import IconSquare from "./IconSquare";
import Text from "./Text";
import TextButton from "./TextButton";

const TOAST_DURATION_MS = 5000;
const TONE_ICONS = { success: Check, info: Info, warning: CircleAlert, danger: CircleAlert };

/** Shows the current toast. A native modal covers the app, so it mounts its own host. */
export default function ToastHost() {
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => {
    useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  return toast && <ToastCard toast={toast} />;
}

function ToastCard({ toast }) {
  const insets = useSafeAreaInsets();
  const { isNarrow } = useScreenSize();
  const showsIcon = !(isNarrow && toast.action);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function runAction() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <Animated.View role="alert" entering={FadeInUp} style={[styles.toast, { top: insets.top + 8 }]}>
      {/* The toast covers the header, so a press meant for Back must dismiss it. */}
      <Pressable style={styles.content} onPress={hideToast}>
        {showsIcon && (
          <IconSquare icon={TONE_ICONS[toast.tone]} tone={toast.tone} size={36} isRound />
        )}
        <Text variant="label" style={styles.message}>
          {toast.message}
        </Text>
      </Pressable>
      {toast.action && <TextButton label={toast.action.label} onPress={runAction} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: sizes.gutter,
    right: sizes.gutter,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: 12,
    borderRadius: radii.nested,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 12 },
  message: { flex: 1, paddingVertical: 18 },
});
