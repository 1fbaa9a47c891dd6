import BadgeCheck from "lucide-react-native/icons/badge-check";
import CircleX from "lucide-react-native/icons/circle-x";
import FileUp from "lucide-react-native/icons/file-up";
import Hourglass from "lucide-react-native/icons/hourglass";
import Lock from "lucide-react-native/icons/lock";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, tones } from "../../constants/theme";
import IconSquare from "../ui/IconSquare";
import Row from "../ui/Row";
import Text from "../ui/Text";

const STATUSES = {
  unclaimed: {
    tone: "info",
    icon: FileUp,
    title: "Verify your venue",
    message: "Show that you run it, then publish open dates for bands to apply to. It's free.",
  },
  pending: {
    tone: "warning",
    icon: Hourglass,
    title: "Claim in review",
    message: "A moderator is checking your proof. You can publish slots once it's approved.",
  },
  rejected: { tone: "danger", icon: CircleX, title: "Claim not approved" },
  verified: {
    tone: "success",
    icon: BadgeCheck,
    title: "You're verified",
    message: "Publish your open dates as slots, and the bands that match get your offer.",
  },
  owned_by_other: {
    tone: "neutral",
    icon: Lock,
    title: "Already claimed",
    message: "Another account is the verified owner of this venue.",
  },
};

/** @param {{venue: import("../../lib/apiTypes").ManagedVenue}} props */
export default function ClaimStatusPanel({ venue, children }) {
  const { tone, icon, title, message } = STATUSES[venue.claimStatus];
  const { fill, text } =
    tone === "warning"
      ? { fill: colors.amber, text: colors.textStrong }
      : { fill: tones[tone].text, text: colors.textInverse };
  return (
    <View style={[styles.panel, { backgroundColor: fill }]}>
      <Row gap={12}>
        <IconSquare icon={icon} tone={tone} />
        <Text role="heading" variant="heading" color={text} style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text color={text}>{message ?? venue.claim.reason}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 12, padding: sizes.gutter, borderRadius: radii.card },
  title: { flex: 1 },
});
