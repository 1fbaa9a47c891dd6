import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radii, sizes } from "../../constants/theme";
import useScreenSize from "../../hooks/useScreenSize";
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
  const { isShort } = useScreenSize();
  // With `children`, such as terms to sign, the buttons scroll too, so that none of it is skipped.
  const actions = (
    <View style={styles.actions}>
      <Button
        label={confirmLabel}
        variant={tone === "danger" ? "danger" : "primary"}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </View>
  );

  return (
    <ModalLayer onClose={onCancel} style={styles.layer}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled">
          <View style={styles.content}>
            {!(children && isShort) && (
              <IconSquare
                icon={icon}
                tone={tone}
                size={isShort ? 40 : 56}
                isRound
                style={styles.icon}
              />
            )}
            <Text role="heading" variant="heading" style={styles.text}>
              {title}
            </Text>
            <Text style={styles.text}>{message}</Text>
            {children}
          </View>
          {children && actions}
        </ScrollView>
        {!children && actions}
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
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  content: { gap: 12, padding: 20, paddingTop: 24, paddingBottom: 8 },
  icon: { alignSelf: "center" },
  text: { textAlign: "center" },
  actions: { gap: 8, padding: 20, paddingTop: 12 },
});
