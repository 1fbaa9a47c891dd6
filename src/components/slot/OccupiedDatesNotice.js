import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useWatch } from "react-hook-form";
import useRemainingPages from "../../hooks/useRemainingPages";
import { useSlotsQuery } from "../../hooks/useSlots";
import { formatLocal } from "../../utils/dateFormats";
import { findOccupiedDates } from "../../utils/slotDates";
import { SLOT_RULES } from "../../validation/slotForm";
import Notice from "../ui/Notice";

/** Warns without refusing, because a venue can book several bands for one night. */
export default function OccupiedDatesNotice({ control, venueId }) {
  const [date, repeatsWeekly, weekCount] = useWatch({
    control,
    name: ["date", "repeatsWeekly", "weekCount"],
  });
  const query = useSlotsQuery(venueId, "upcoming");
  useRemainingPages(query);
  if (!date || !query.data) return null;

  const isSeries = repeatsWeekly && SLOT_RULES.weekCount.validate(weekCount) === true;
  const dates = findOccupiedDates(query.data.items, date, isSeries ? Number(weekCount) : 1);
  if (dates.length === 0) return null;

  const dateList = dates.map((occupiedDate) => formatLocal(occupiedDate, "monthDay")).join(", ");
  return (
    <Notice
      tone="warning"
      icon={CalendarClock}
      message={`You already have a slot on ${dateList}. Publishing adds another.`}
    />
  );
}
