import Calendar from "lucide-react-native/icons/calendar";
import { useWatch } from "react-hook-form";
import { getPhoneDate, shiftDate } from "../../utils/localDates";
import DateTimeFields from "../form/DateTimeFields";
import FormSection from "../form/FormSection";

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
      <DateTimeFields
        control={control}
        dateProps={{
          name: "date",
          label: "Date",
          rules: { required: "Choose a date." },
          initialValue: today,
          // The location's date can be one day behind the phone's.
          minimumDate: shiftDate(today, { days: -1 }),
        }}
        timeProps={{
          name: "time",
          label: "Start time",
          rules: { required: "Choose a time." },
          initialValue: "20:00",
        }}
      />
    </FormSection>
  );
}
