import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { getPhoneDate, shiftDate } from "../../utils/localDates";
import DateField from "../form/DateField";
import Row from "../ui/Row";

export default function GigStartFields({ control }) {
  const today = getPhoneDate();
  const [locationType, venue] = useWatch({ control, name: ["locationType", "venue"] });
  const zoneName = locationType === "venue" && venue?.timeZone.replaceAll("_", " ");

  return (
    <Row wraps gap={12} style={styles.columns}>
      <DateField
        control={control}
        name="date"
        label="Date"
        rules={{ required: "Choose a date." }}
        initialValue={today}
        // The location's date can be one day behind the phone's.
        minimumDate={shiftDate(today, { days: -1 })}
        style={styles.column}
      />
      <DateField
        control={control}
        name="time"
        mode="time"
        label="Start time"
        hint={zoneName ? `Venue time (${zoneName})` : "Local time at the gig"}
        rules={{ required: "Choose a time." }}
        initialValue="20:00"
        style={styles.column}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: "flex-start" },
  column: { flexGrow: 1, flexBasis: 160 },
});
