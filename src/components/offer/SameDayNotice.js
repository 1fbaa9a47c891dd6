import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { formatLocal } from "../../utils/dateFormats";
import Notice from "../ui/Notice";

export default function SameDayNotice({ gig }) {
  return (
    <Notice
      tone="warning"
      icon={CalendarClock}
      title="You already play that day"
      message={`${formatLocal(gig.startsAtLocal, "time")} at ${gig.placeName}`}
    />
  );
}
