import Repeat from "lucide-react-native/icons/repeat";
import { useController, useWatch } from "react-hook-form";
import { MAX_WEEK_COUNT } from "../../constants/apiLimits";
import { formatLocal } from "../../utils/dateFormats";
import { shiftDate } from "../../utils/localDates";
import { SLOT_RULES } from "../../validation/slotForm";
import TextField from "../form/TextField";
import ToggleRow from "../ui/ToggleRow";

export default function WeeklyRepeatFields({ control }) {
  const { value: repeatsWeekly, onChange } = useController({
    control,
    name: "repeatsWeekly",
  }).field;
  const [date, weekCount] = useWatch({ control, name: ["date", "weekCount"] });
  return (
    <>
      <ToggleRow
        icon={Repeat}
        title="Repeat weekly"
        subtitle={`Up to ${MAX_WEEK_COUNT} dates, booked separately`}
        value={repeatsWeekly}
        onChange={onChange}
      />
      {repeatsWeekly && (
        <TextField
          control={control}
          name="weekCount"
          rules={SLOT_RULES.weekCount}
          label="Number of dates"
          hint={describeSeries(date, weekCount)}
          inputMode="numeric"
        />
      )}
    </>
  );
}

function describeSeries(date, weekCount) {
  if (!date || SLOT_RULES.weekCount.validate(weekCount) !== true) return null;
  const lastDate = formatLocal(shiftDate(date, { weeks: Number(weekCount) - 1 }), "dateWithYear");
  return `Every ${formatLocal(date, "longWeekday")} until ${lastDate}. The deadline repeats too.`;
}
