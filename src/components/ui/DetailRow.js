import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { colors, sizes } from "../../constants/theme";
import IconSquare from "./IconSquare";
import Text from "./Text";
import Touchable from "./Touchable";

/**
 * An icon, a title (text or an element) and a subtitle. `children` trail the text. With `onPress`
 * the row is a button and ends in a chevron.
 */
export default function DetailRow({ icon, tone, title, subtitle, children, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      <IconSquare icon={icon} tone={tone} style={styles.icon} />
      <View style={styles.content}>
        <View style={styles.text}>
          {typeof title === "string" ? <Text variant="subheading">{title}</Text> : title}
          {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
        </View>
        {children}
      </View>
      {props.onPress && <ChevronRight size={18} color={colors.textMuted} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: 12 },
  // Stays beside the title when the text takes several lines.
  icon: { alignSelf: "flex-start", marginTop: 2 },
  // Where `children` would leave the text too little width, they wrap below it.
  content: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 12 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 128 },
});
