import { StyleSheet, View } from "react-native";
import Card from "./Card";
import IconSquare from "./IconSquare";
import Row from "./Row";
import Text from "./Text";

/** @param {{statements: {icon: Function, tone?: string, title: string, text: string}[]}} props */
export default function StatementCard({ statements }) {
  return (
    <Card style={styles.card}>
      {statements.map(({ icon, tone, title, text }) => (
        <Row key={title} gap={12} style={styles.statement}>
          <IconSquare icon={icon} tone={tone} />
          <View style={styles.text}>
            <Text variant="subheading">{title}</Text>
            <Text>{text}</Text>
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 20 },
  statement: { alignItems: "flex-start" },
  text: { flex: 1, gap: 2 },
});
