import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { formatFeeInput, parseFee } from "./fee";
import { buildIntegerRules } from "./integer";

export const SLOT_RULES = {
  date: { required: "Choose a date." },
  durationMinutes: buildIntegerRules(15, 720),
  styles: { required: "Choose at least one style." },
  deadlineDate: { required: "Choose a deadline." },
  weekCount: buildIntegerRules(2, 26),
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

/** Adds days to a `yyyy-MM-dd` date. */
export function shiftDate(date, dayCount) {
  return lightFormat(addDays(parseISO(date), dayCount), "yyyy-MM-dd");
}

/** Returns a week or a day before `date`, if that is after `today`, and otherwise `date`. */
export function suggestDeadlineDate(date, today) {
  return [shiftDate(date, -7), shiftDate(date, -1)].find((deadline) => deadline > today) ?? date;
}

function splitLocalTime(localDateTime) {
  return [localDateTime.slice(0, 10), localDateTime.slice(11, 16)];
}

export function buildSlotValues(slot) {
  const [date, time] = splitLocalTime(slot.startsAtLocal);
  const [deadlineDate, deadlineTime] = splitLocalTime(slot.applyByLocal);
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
    startsAtLocal: `${values.date}T${values.time}:00`,
    applyByLocal: `${values.deadlineDate}T${values.deadlineTime}:00`,
    durationMinutes: Number(values.durationMinutes),
    styles: values.styles,
    feeOffered: parseFee(values.feeOffered),
    cancelNoticeDays: Number(values.cancelNoticeDays),
    priceNote: values.priceNote,
    note: values.note,
  };
}
