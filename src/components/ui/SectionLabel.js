import { StyleSheet } from "react-native";
import Text from "./Text";

export default function SectionLabel({ children }) {
  return (
    <Text role="heading" variant="overline" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 4 },
});
