import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { convertToPhoneTime, joinLocalDateTime, splitLocalDateTime } from "./localDates";
import { deviceLocale, getHourCycle } from "./locale";

const FORMAT_OPTIONS = {
  time: { hour: "numeric", minute: "2-digit", hourCycle: getHourCycle() },
  day: { day: "numeric" },
  month: { month: "short" },
  weekday: { weekday: "short" },
  longWeekday: { weekday: "long" },
  monthDay: { month: "short", day: "numeric" },
  monthYear: { month: "long", year: "numeric" },
  shortDate: { weekday: "short", month: "short", day: "numeric" },
  longDate: { weekday: "long", month: "long", day: "numeric" },
  dateWithYear: { month: "short", day: "numeric", year: "numeric" },
};

// These take no-break spaces, so that a line never ends inside them.
const UNBREAKABLE_FORMATS = ["time", "monthDay", "shortDate"];

// Constructing a formatter is slow on Hermes, so each one is created once.
const formatters = {};

/**
 * Formats a wall-clock value (`2027-07-17` or `2027-07-17T21:00:00`) in the phone's locale.
 * It is parsed and formatted as UTC, so the phone's time zone has no effect.
 *
 * @param {keyof typeof FORMAT_OPTIONS} formatName
 */
export function formatLocal(localValue, formatName) {
  formatters[formatName] ??= new Intl.DateTimeFormat(deviceLocale.languageTag, {
    ...FORMAT_OPTIONS[formatName],
    timeZone: "UTC",
  });
  const { date, time } = splitLocalDateTime(localValue);
  const text = formatters[formatName].format(new Date(`${joinLocalDateTime(date, time)}Z`));
  return UNBREAKABLE_FORMATS.includes(formatName) ? text.replace(/\s/g, "\u00a0") : text;
}

/** `Fri, May 28 · 9:00 PM` */
export function formatLocalDateTime(localValue) {
  return `${formatLocal(localValue, "shortDate")} · ${formatLocal(localValue, "time")}`;
}

/** `May 14, 2027, 9:00 PM` */
export function formatRecordTime(localDateTime) {
  return `${formatLocal(localDateTime, "dateWithYear")}, ${formatLocal(localDateTime, "time")}`;
}

/** `in 4 days` or `5 minutes ago` */
export function formatRelativeTime(instant, nowMs) {
  return formatDistanceStrict(instant, nowMs, { addSuffix: true });
}

/** `formatLocal` for an instant, in the phone's time zone. */
export function formatInstant(instant, formatName) {
  return formatLocal(convertToPhoneTime(instant), formatName);
}

/** `formatLocalDateTime` for an instant, in the phone's time zone. */
export function formatInstantDateTime(instant) {
  return formatLocalDateTime(convertToPhoneTime(instant));
}
