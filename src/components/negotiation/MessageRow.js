import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import { useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, tones } from "../../constants/theme";
import { removeMessage, retryMessage } from "../../services/messageOutbox";
import { isRealtimeConnected, subscribeToConnection } from "../../services/realtimeClient";
import { formatInstant } from "../../utils/dateFormats";
import Row from "../ui/Row";
import Text from "../ui/Text";
import TextButton from "../ui/TextButton";

const PALETTES = {
  received: {
    fill: colors.card,
    border: colors.border,
    body: colors.textStrong,
    text: colors.textMuted,
  },
  own: {
    fill: colors.primary,
    border: colors.primary,
    body: colors.textInverse,
    text: colors.tint,
  },
  failed: { ...tones.danger, body: colors.textStrong },
};

function getDeliveryStatus({ sentAt, failure }, isConnected) {
  if (sentAt) return { icon: Check, label: formatInstant(sentAt, "time") };
  if (failure) return { icon: CircleAlert, label: "Not sent" };
  return { icon: Clock, label: isConnected ? "Sending" : "Waiting for connection" };
}

/** `message` is a stored message, or an unsent one from the outbox. */
export default function MessageRow({ message, isOwn }) {
  const isConnected = useSyncExternalStore(subscribeToConnection, isRealtimeConnected);
  const { icon: StatusIcon, label: statusLabel } = getDeliveryStatus(message, isConnected);
  const ownPalette = message.failure ? PALETTES.failed : PALETTES.own;
  const palette = isOwn ? ownPalette : PALETTES.received;
  const body = message.removedAt ? "This message was removed." : message.body;

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      <View
        accessible
        aria-label={`${isOwn ? "You" : "They"} wrote: ${body}, ${statusLabel}`}
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.receivedBubble,
          { backgroundColor: palette.fill, borderColor: palette.border },
        ]}
      >
        <Text
          selectable
          variant="bodyLarge"
          color={message.removedAt ? palette.text : palette.body}
        >
          {body}
        </Text>
        <Row gap={4} style={styles.status}>
          <Text variant="caption" color={palette.text}>
            {statusLabel}
          </Text>
          {isOwn && <StatusIcon size={13} color={palette.text} />}
        </Row>
      </View>
      {message.failure && <FailureActions message={message} />}
    </View>
  );
}

function FailureActions({ message: { clientMessageId, failure } }) {
  return (
    <Row gap={12}>
      <Text role="alert" variant="caption" color={colors.danger} style={styles.failureMessage}>
        {failure.message}
      </Text>
      {/* Without a refusal the server may have stored the message, so it cannot be deleted. */}
      {failure.isRefusal && (
        <TextButton
          label="Delete"
          color={colors.textBody}
          onPress={() => removeMessage(clientMessageId)}
        />
      )}
      <TextButton label="Retry" onPress={() => retryMessage(clientMessageId)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingVertical: 4 },
  ownRow: { alignItems: "flex-end" },
  bubble: {
    maxWidth: "82%",
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 6,
    borderWidth: 1,
    borderRadius: radii.nested,
  },
  ownBubble: { borderBottomRightRadius: 4 },
  receivedBubble: { borderBottomLeftRadius: 4 },
  status: { justifyContent: "flex-end" },
  failureMessage: { flexShrink: 1, textAlign: "right" },
});
