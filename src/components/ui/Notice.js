import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet, View } from "react-native";
import { radii, tones } from "../../constants/theme";
import Row from "./Row";
import Text from "./Text";

/** An inline message on a tinted fill. `children` is a TextButton below the text. */
export default function Notice({
  tone = "info",
  icon: Icon = tone === "success" ? CircleCheck : CircleAlert,
  title,
  message,
  children,
}) {
  const { text, fill, border } = tones[tone];
  return (
    <Row
      gap={12}
      role={tone === "danger" ? "alert" : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: fill, borderColor: border }]}
    >
      <Icon size={18} color={text} style={styles.icon} />
      <View style={styles.text}>
        {Boolean(title) && (
          <Text variant="label" color={text}>
            {title}
          </Text>
        )}
        <Text color={text}>{message}</Text>
        {children && <View style={styles.action}>{children}</View>}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: "flex-start", padding: 12, borderRadius: radii.nested, borderWidth: 1 },
  icon: { marginTop: 1 },
  text: { flex: 1 },
  action: { alignSelf: "flex-start", marginBottom: -10 },
});
