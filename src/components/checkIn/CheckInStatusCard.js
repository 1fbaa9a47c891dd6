import { useMutation } from "@tanstack/react-query";
import CalendarX from "lucide-react-native/icons/calendar-x";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import Footprints from "lucide-react-native/icons/footprints";
import Locate from "lucide-react-native/icons/locate";
import LocateOff from "lucide-react-native/icons/locate-off";
import Radar from "lucide-react-native/icons/radar";
import Trophy from "lucide-react-native/icons/trophy";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { StyleSheet, View } from "react-native";
import { colors, tones } from "../../constants/theme";
import useLocateUser from "../../hooks/useLocateUser";
import { openPhoneSettings } from "../../services/externalApps";
import Card from "../ui/Card";
import IconSquare from "../ui/IconSquare";
import Text from "../ui/Text";
import TextButton from "../ui/TextButton";

const STATUS_APPEARANCES = {
  ready: { icon: Radar, tone: "success" },
  checkedIn: { icon: CircleCheck, tone: "success" },
  cancelled: { icon: CalendarX, tone: "danger" },
  closed: { icon: Clock, tone: "neutral" },
  notLoaded: { icon: Trophy, tone: "neutral" },
  offline: { icon: WifiOff, tone: "neutral" },
  tooEarly: { icon: Trophy, tone: "neutral" },
  tooFar: { icon: Footprints, tone: "info", locateLabel: "Update my location" },
  noPosition: { icon: Locate, tone: "warning", locateLabel: "Try again" },
  imprecise: { icon: Locate, tone: "warning", locateLabel: "Try again", linksToSettings: true },
  noPermission: {
    icon: LocateOff,
    tone: "warning",
    locateLabel: "Allow access",
    linksToSettings: true,
  },
};

/** @param {{status: import("../../utils/checkInStatus").CheckInStatus}} props */
export default function CheckInStatusCard({ status }) {
  const { icon, tone, locateLabel, linksToSettings } = STATUS_APPEARANCES[status.code];
  const { text, fill, border } = tones[tone];
  return (
    <Card aria-live="polite" style={[styles.card, { backgroundColor: fill, borderColor: border }]}>
      <IconSquare icon={icon} tone={tone} style={styles.icon} />
      <View style={styles.lines}>
        <Text variant="label">{status.title}</Text>
        <Text variant="caption" color={colors.textBody}>
          {status.message}
        </Text>
        {locateLabel && (
          <View style={styles.actions}>
            <LocateButton label={locateLabel} color={text} />
            {linksToSettings && (
              <TextButton label="Settings" color={text} onPress={openPhoneSettings} />
            )}
          </View>
        )}
      </View>
    </Card>
  );
}

function LocateButton({ label, color }) {
  const { mutate, isPending } = useMutation({
    mutationFn: useLocateUser(),
    meta: { invalidates: [] },
  });
  return (
    <TextButton
      label={isPending ? "Locating…" : label}
      color={color}
      disabled={isPending}
      onPress={() => mutate({ isPrecise: true })}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  icon: { backgroundColor: colors.card },
  lines: { flex: 1, justifyContent: "center" },
  actions: { flexDirection: "row", flexWrap: "wrap", columnGap: 20, marginBottom: -12 },
});
