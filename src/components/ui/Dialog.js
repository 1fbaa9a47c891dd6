import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "../../constants/theme";
import Button from "./Button";
import IconSquare from "./IconSquare";
import ModalLayer from "./ModalLayer";
import Text from "./Text";

/** A confirmation, open while mounted. `message` states the consequence in one sentence. */
export default function Dialog({
  icon,
  tone = "success",
  title,
  message,
  confirmLabel,
  cancelLabel = "Not now",
  isBusy,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <ModalLayer onClose={onCancel} style={styles.layer}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <IconSquare icon={icon} tone={tone} size={56} isRound style={styles.icon} />
          <Text role="heading" variant="heading" style={styles.text}>
            {title}
          </Text>
          <Text style={styles.text}>{message}</Text>
          {children}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={tone === "danger" ? "danger" : "primary"}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: "center", justifyContent: "center", padding: sizes.gutter },
  dialog: {
    width: "100%",
    maxWidth: 340,
    maxHeight: "90%",
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  content: { gap: 12, padding: 24 },
  icon: { alignSelf: "center" },
  text: { textAlign: "center" },
  actions: { gap: 8, marginTop: 8 },
});
