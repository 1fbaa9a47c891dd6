import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { lightFormat } from "date-fns/lightFormat";
import { deviceLocale } from "./locale";

const FORMAT_OPTIONS = {
  time: { hour: "numeric", minute: "2-digit" },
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
  const [date, time = "00:00"] = localValue.split("T");
  return formatters[formatName].format(new Date(`${date}T${time.slice(0, 5)}:00Z`));
}

/** `Fri, May 28 · 9:00 PM` */
export function formatLocalDateTime(localValue) {
  return `${formatLocal(localValue, "shortDate")} · ${formatLocal(localValue, "time")}`;
}

/** Returns the phone's wall-clock time at an instant, for events that have no venue time. */
export function convertToPhoneTime(instant) {
  return lightFormat(new Date(instant), "yyyy-MM-dd'T'HH:mm:ss");
}

/** `in 4 days` or `5 minutes ago` */
export function formatRelativeTime(instant, nowMs) {
  return formatDistanceStrict(instant, nowMs, { addSuffix: true });
}

/** Formats an instant as a date and time in the phone's time zone. */
export function formatInstant(instant) {
  return formatLocalDateTime(convertToPhoneTime(instant));
}
