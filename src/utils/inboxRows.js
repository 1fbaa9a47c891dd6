import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";
import { formatInstant, formatInstantDateTime } from "./dateFormats";
import { insertSectionLabels } from "./sectionRows";

const RECENT_DAY_LABELS = ["Today", "Yesterday"];

function describeAge(createdAt, nowMs) {
  // A phone clock that runs behind the server's gives a negative difference.
  const dayCount = Math.max(0, differenceInCalendarDays(nowMs, createdAt));
  if (dayCount < RECENT_DAY_LABELS.length) {
    return {
      ageLabel: RECENT_DAY_LABELS[dayCount],
      timeLabel: formatInstant(createdAt, "time"),
    };
  }
  return {
    ageLabel: isSameYear(nowMs, createdAt) ? "Earlier" : formatInstant(createdAt, "monthYear"),
    timeLabel: formatInstantDateTime(createdAt),
  };
}

/** Converts notifications, newest first, to `{notification, timeLabel}` rows in sections by age. */
export function buildInboxRows(notifications, nowMs) {
  const rows = notifications.map((notification) => ({
    id: notification.id,
    notification,
    ...describeAge(notification.createdAt, nowMs),
  }));
  return insertSectionLabels(rows, (row) => row.ageLabel);
}
