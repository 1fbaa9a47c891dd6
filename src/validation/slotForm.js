import { DURATION_MINUTES_RANGE, MAX_WEEK_COUNT } from "../constants/apiLimits";
import { joinLocalDateTime, shiftDate, splitLocalDateTime } from "../utils/localDates";
import { formatFeeInput, parseFee } from "./fee";
import { buildIntegerRules } from "./integer";

export const SLOT_RULES = {
  date: { required: "Choose a date." },
  durationMinutes: buildIntegerRules(DURATION_MINUTES_RANGE),
  styles: { required: "Choose at least one style." },
  deadlineDate: { required: "Choose a deadline." },
  weekCount: buildIntegerRules({ minimum: 2, maximum: MAX_WEEK_COUNT }),
};

export const SLOT_INPUT_NAMES_BY_FIELD = { startsAtLocal: "date", applyByLocal: "deadlineDate" };

export const NEW_SLOT_VALUES = {
  date: "",
  time: "21:00",
  durationMinutes: "90",
  styles: [],
  feeOffered: "",
  cancelNoticeDays: "7",
  deadlineDate: "",
  deadlineTime: "21:00",
  priceNote: "",
  note: "",
  repeatsWeekly: false,
  weekCount: "4",
};

/** Returns a week or a day before `date`, if that is after `today`, and otherwise `date`. */
export function suggestDeadlineDate(date, today) {
  const deadlines = [shiftDate(date, { weeks: -1 }), shiftDate(date, { days: -1 })];
  return deadlines.find((deadline) => deadline > today) ?? date;
}

export function buildSlotValues(slot) {
  const { date, time } = splitLocalDateTime(slot.startsAtLocal);
  const { date: deadlineDate, time: deadlineTime } = splitLocalDateTime(slot.applyByLocal);
  return {
    ...NEW_SLOT_VALUES,
    date,
    time,
    deadlineDate,
    deadlineTime,
    durationMinutes: String(slot.durationMinutes),
    styles: slot.styles,
    feeOffered: formatFeeInput(slot.feeOffered),
    cancelNoticeDays: String(slot.cancelNoticeDays),
    priceNote: slot.priceNote,
    note: slot.note,
  };
}

/** @returns {import("../lib/apiTypes").SlotUpdate} */
export function buildSlotRequest(values) {
  return {
    startsAtLocal: joinLocalDateTime(values.date, values.time),
    applyByLocal: joinLocalDateTime(values.deadlineDate, values.deadlineTime),
    durationMinutes: Number(values.durationMinutes),
    styles: values.styles,
    feeOffered: parseFee(values.feeOffered),
    cancelNoticeDays: Number(values.cancelNoticeDays),
    priceNote: values.priceNote,
    note: values.note,
  };
}
