import Chip from "./Chip";
import ChipGroup from "./ChipGroup";

const PERIOD_LABELS = { upcoming: "Coming up", past: "Past" };

/** @param {{period: "upcoming" | "past"}} props */
export default function PeriodChips({ period, onChange }) {
  return (
    <ChipGroup>
      {Object.entries(PERIOD_LABELS).map(([value, label]) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          isSelected={value === period}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipGroup>
  );
}
