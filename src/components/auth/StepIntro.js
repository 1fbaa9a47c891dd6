import { StyleSheet, View } from "react-native";
import useScreenSize from "../../hooks/useScreenSize";
import IconSquare from "../ui/IconSquare";
import Text from "../ui/Text";

export default function StepIntro({ icon, tone, title, message }) {
  const { isShort } = useScreenSize();
  return (
    <View style={styles.intro}>
      {icon && !isShort && <IconSquare icon={icon} tone={tone} size={56} style={styles.icon} />}
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="bodyLarge">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 8, marginBottom: 8 },
  icon: { marginVertical: 8 },
});
