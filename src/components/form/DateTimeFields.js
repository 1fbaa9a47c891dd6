import { StyleSheet } from "react-native";
import Row from "../ui/Row";
import DateField from "./DateField";

/** A date beside a time. `dateProps` and `timeProps` go to their DateFields, and the rest to both. */
export default function DateTimeFields({ dateProps, timeProps, ...sharedProps }) {
  return (
    <Row wraps gap={12} style={styles.row}>
      <DateField {...sharedProps} {...dateProps} style={styles.date} />
      <DateField {...sharedProps} {...timeProps} mode="time" style={styles.time} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", rowGap: 16 },
  date: { flexGrow: 1, flexBasis: 164 },
  time: { flexGrow: 1, flexBasis: 132 },
});
