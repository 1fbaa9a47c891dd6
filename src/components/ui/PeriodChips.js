import RadioChips from "./RadioChips";

const PERIODS = [
  { id: "upcoming", name: "Coming up" },
  { id: "past", name: "Past" },
];

/** @param {{period: "upcoming" | "past"}} props */
export default function PeriodChips({ period, onChange }) {
  return <RadioChips options={PERIODS} value={period} onChange={onChange} />;
}
