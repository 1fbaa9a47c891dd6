import Calendar from "lucide-react-native/icons/calendar";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { getPhoneDate, shiftDate } from "../../utils/localDates";
import { SLOT_RULES, suggestDeadlineDate } from "../../validation/slotForm";
import DateTimeFields from "../form/DateTimeFields";
import FormSection from "../form/FormSection";
import TextField from "../form/TextField";

/** With `suggestsDeadline`, the deadline follows the start until the user picks a deadline. */
export default function SlotScheduleFields({
  form: { control, setValue },
  town,
  suggestsDeadline = false,
  areTermsFrozen = false,
  children,
}) {
  const [date, time] = useWatch({ control, name: ["date", "time"] });
  const [followsStart, setFollowsStart] = useState(suggestsDeadline);
  const today = getPhoneDate();
  // The venue's date can be a day behind the phone's.
  const minimumDate = shiftDate(today, { days: -1 });
  const stopFollowing = () => setFollowsStart(false);

  useEffect(() => {
    if (!followsStart || !date) return;
    setValue("deadlineDate", suggestDeadlineDate(date, today), { shouldValidate: true });
    setValue("deadlineTime", time);
  }, [followsStart, date, time, today, setValue]);

  return (
    <FormSection icon={Calendar} title="When" subtitle={`Local time in ${town}`}>
      <DateTimeFields
        control={control}
        disabled={areTermsFrozen}
        dateProps={{
          name: "date",
          rules: SLOT_RULES.date,
          label: "Date",
          initialValue: shiftDate(today, { days: 14 }),
          minimumDate,
        }}
        timeProps={{ name: "time", label: "Start time" }}
      />
      <TextField
        control={control}
        name="durationMinutes"
        rules={SLOT_RULES.durationMinutes}
        label="Set length"
        inputMode="numeric"
        suffix="minutes"
        readOnly={areTermsFrozen}
      />
      <DateTimeFields
        control={control}
        dateProps={{
          name: "deadlineDate",
          rules: { ...SLOT_RULES.deadlineDate, onChange: stopFollowing },
          label: "Apply by",
          initialValue: shiftDate(today, { days: 7 }),
          minimumDate,
        }}
        timeProps={{
          name: "deadlineTime",
          rules: { onChange: stopFollowing },
          label: "Deadline time",
        }}
      />
      {children}
    </FormSection>
  );
}
