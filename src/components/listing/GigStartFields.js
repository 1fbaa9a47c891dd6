import Calendar from "lucide-react-native/icons/calendar";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { getPhoneDate, shiftDate } from "../../utils/localDates";
import DateField from "../form/DateField";
import FormSection from "../form/FormSection";
import Row from "../ui/Row";

export default function GigStartFields({ control }) {
  const today = getPhoneDate();
  const [locationType, venue] = useWatch({ control, name: ["locationType", "venue"] });
  const town = locationType === "venue" && venue?.town;

  return (
    <FormSection
      icon={Calendar}
      title="When"
      subtitle={town ? `Local time in ${town}` : "Local time at the gig"}
    >
      <Row wraps gap={12} style={styles.columns}>
        <DateField
          control={control}
          name="date"
          label="Date"
          rules={{ required: "Choose a date." }}
          initialValue={today}
          // The location's date can be one day behind the phone's.
          minimumDate={shiftDate(today, { days: -1 })}
          style={styles.date}
        />
        <DateField
          control={control}
          name="time"
          mode="time"
          label="Start time"
          rules={{ required: "Choose a time." }}
          initialValue="20:00"
          style={styles.time}
        />
      </Row>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: "flex-start" },
  date: { flexGrow: 1, flexBasis: 164 },
  time: { flexGrow: 1, flexBasis: 132 },
});
