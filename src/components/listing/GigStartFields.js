import { millisecondsInDay } from "date-fns/constants";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import useCurrentTime from "../../hooks/useCurrentTime";
import { convertToPhoneTime } from "../../utils/dateFormats";
import DateField from "../form/DateField";
import Row from "../ui/Row";

const getPhoneDate = (instant) => convertToPhoneTime(instant).split("T")[0];

export default function GigStartFields({ control }) {
  const nowMs = useCurrentTime();
  const [locationType, venue] = useWatch({ control, name: ["locationType", "venue"] });
  const zoneName = locationType === "venue" && venue?.timeZone.replaceAll("_", " ");

  return (
    <Row wraps gap={12} style={styles.columns}>
      <DateField
        control={control}
        name="date"
        label="Date"
        rules={{ required: "Choose a date." }}
        initialValue={getPhoneDate(nowMs)}
        // The location's date can be one day behind the phone's.
        minimumDate={getPhoneDate(nowMs - millisecondsInDay)}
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
