// A local date is `2027-07-17`, and a local date-time is `2027-07-17T21:00:00`. Neither has a zone.
import { add } from "date-fns/add";
import { addMinutes } from "date-fns/addMinutes";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** Returns the phone's local date-time at an instant, for events that have no venue time. */
export function convertToPhoneTime(instant) {
  return lightFormat(new Date(instant), "yyyy-MM-dd'T'HH:mm:ss");
}

export function getLocalDate(localDateTime) {
  return splitLocalDateTime(localDateTime).date;
}

export function getPhoneDate(instant = Date.now()) {
  return getLocalDate(convertToPhoneTime(instant));
}

export function getDateAtUtcOffset(instant, utcOffsetMinutes) {
  return getLocalDate(addMinutes(instant, utcOffsetMinutes).toISOString());
}

/** Returns the `date` and the `HH:mm` `time` that DateFields hold. A date alone is at midnight. */
export function splitLocalDateTime(localValue) {
  const [date, time = "00:00"] = localValue.split("T");
  return { date, time: time.slice(0, "HH:mm".length) };
}

export function joinLocalDateTime(date, time) {
  return `${date}T${time}:00`;
}

/** @param {import("date-fns").Duration} duration */
export function shiftDate(date, duration) {
  return lightFormat(add(parseISO(date), duration), "yyyy-MM-dd");
}
