import { StyleSheet } from "react-native";
import Card from "../ui/Card";
import DetailRow from "../ui/DetailRow";
import Text from "../ui/Text";

/** A card of related fields, below an icon, a title and a subtitle. */
export default function FormSection({ icon, title, subtitle, children }) {
  const heading = (
    <Text role="heading" variant="subheading">
      {title}
    </Text>
  );
  return (
    <Card style={styles.card}>
      <DetailRow icon={icon} title={heading} subtitle={subtitle} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
});
