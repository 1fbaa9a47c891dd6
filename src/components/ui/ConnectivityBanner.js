import WifiOff from "lucide-react-native/icons/wifi-off";
import { StyleSheet } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { colors, sizes } from "../../constants/theme";
import useCurrentTime from "../../hooks/useCurrentTime";
import { useConnectivityStore, useIsOffline } from "../../stores/connectivityStore";
import { formatRelativeTime } from "../../utils/dateFormats";
import IconLabel from "./IconLabel";

const RECENT_THRESHOLD_MS = 60_000;

/** While offline, gives the age of the data on screen. `updatedAtMs` is a query's dataUpdatedAt. */
export default function ConnectivityBanner(props) {
  return useIsOffline() ? <VisibleBanner {...props} /> : null;
}

function VisibleBanner({ updatedAtMs, style }) {
  const isNetworkConnected = useConnectivityStore((state) => state.isNetworkConnected);
  const nowMs = useCurrentTime();
  const cause = isNetworkConnected ? "Can't reach Earshot" : "You're offline";
  const label = updatedAtMs ? `${cause} · updated ${formatAge(updatedAtMs, nowMs)}` : cause;
  return (
    <Animated.View role="alert" entering={FadeInUp} style={[styles.banner, style]}>
      <IconLabel icon={WifiOff} label={label} color={colors.textInverse} />
    </Animated.View>
  );
}

function formatAge(updatedAtMs, nowMs) {
  if (nowMs - updatedAtMs < RECENT_THRESHOLD_MS) return "just now";
  return formatRelativeTime(updatedAtMs, nowMs);
}

const styles = StyleSheet.create({
  banner: {
    alignItems: "center",
    paddingVertical: 8,
    paddingHorizontal: sizes.gutter,
    backgroundColor: colors.textStrong,
  },
});
