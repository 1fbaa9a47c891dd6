import Calendar from "lucide-react-native/icons/calendar";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import MoonStar from "lucide-react-native/icons/moon-star";
import PartyPopper from "lucide-react-native/icons/party-popper";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useAdapters } from "../../adapters/AdapterContext";
import { colors, radii, sizes } from "../../constants/theme";
import useCurrentTime from "../../hooks/useCurrentTime";
import { useNearestPlaceQuery } from "../../hooks/usePlaces";
import { updateFilters } from "../../stores/mapStore";
import { formatLocal } from "../../utils/dateFormats";
import { getDateAtUtcOffset, getPhoneDate, shiftDate } from "../../utils/localDates";
import DetailRow from "../ui/DetailRow";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const WHEN_OPTIONS = {
  upcoming: { icon: CalendarRange, title: "Upcoming", subtitle: "The next 30 days" },
  today: { icon: MoonStar, title: "Today", subtitle: "On now and through the night" },
  weekend: { icon: PartyPopper, title: "Weekend", subtitle: "Friday evening to Sunday night" },
};

/** The When button and its sheet of options. */
export default function WhenFilter({ filters: { area, when, day } }) {
  const [isOpen, setIsOpen] = useState(false);
  const [isPickingDay, setIsPickingDay] = useState(false);
  const label = day ? formatLocal(day, "monthDay") : WHEN_OPTIONS[when].title;

  function applyChoice(changes) {
    setIsPickingDay(false);
    setIsOpen(false);
    updateFilters(changes);
  }

  return (
    <>
      <Touchable
        aria-label={`When: ${label}`}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        <Text variant="label" color={colors.textInverse}>
          {label}
        </Text>
        <ChevronDown size={16} color={colors.textInverse} />
      </Touchable>
      {isOpen && (
        <Sheet title="When" onClose={() => setIsOpen(false)}>
          {Object.entries(WHEN_OPTIONS).map(([value, option]) => (
            <WhenOption
              key={value}
              {...option}
              isSelected={!day && value === when}
              onPress={() => applyChoice({ when: value, day: null })}
            />
          ))}
          <WhenOption
            icon={Calendar}
            title="Pick a day"
            subtitle={day ? formatLocal(day, "longDate") : "Up to a year ahead"}
            isSelected={Boolean(day)}
            onPress={() => setIsPickingDay(true)}
          />
          {isPickingDay && (
            <DayPicker
              area={area}
              day={day}
              onSelect={(selectedDay) => applyChoice({ day: selectedDay })}
              onDismiss={() => setIsPickingDay(false)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

function WhenOption({ isSelected, onPress, ...rowProps }) {
  return (
    <Touchable role="radio" aria-label={rowProps.title} aria-checked={isSelected} onPress={onPress}>
      <DetailRow {...rowProps} tone={isSelected ? "success" : "neutral"}>
        {isSelected && <Check size={20} color={colors.primary} />}
      </DetailRow>
    </Touchable>
  );
}

/** Offers a year from today's date in the area, or on the phone while the area's is unknown. */
function DayPicker({ area, day, ...callbacks }) {
  const { DatePicker } = useAdapters();
  const nowMs = useCurrentTime();
  const { data: place } = useNearestPlaceQuery(area);
  const today = place ? getDateAtUtcOffset(nowMs, place.utcOffsetMinutes) : getPhoneDate(nowMs);

  return (
    <DatePicker
      title="Pick a day"
      mode="date"
      value={day ?? today}
      minimumDate={today}
      maximumDate={shiftDate(today, { years: 1 })}
      {...callbacks}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
