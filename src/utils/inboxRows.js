import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";
import { formatInstant, formatInstantDateTime } from "./dateFormats";

const RECENT_DAY_TITLES = ["Today", "Yesterday"];

function describeAge(createdAt, nowMs) {
  // A phone clock that runs behind the server's gives a negative difference.
  const dayCount = Math.max(0, differenceInCalendarDays(nowMs, createdAt));
  if (dayCount < RECENT_DAY_TITLES.length) {
    return {
      sectionTitle: RECENT_DAY_TITLES[dayCount],
      timeLabel: formatInstant(createdAt, "time"),
    };
  }
  return {
    sectionTitle: isSameYear(nowMs, createdAt) ? "Earlier" : formatInstant(createdAt, "monthYear"),
    timeLabel: formatInstantDateTime(createdAt),
  };
}

/** Converts notifications, newest first, to `{notification, timeLabel}` and `{sectionTitle}` rows. */
export function buildInboxRows(notifications, nowMs) {
  const rows = [];
  let currentSectionTitle;
  for (const notification of notifications) {
    const { sectionTitle, timeLabel } = describeAge(notification.createdAt, nowMs);
    if (sectionTitle !== currentSectionTitle) rows.push({ id: sectionTitle, sectionTitle });
    currentSectionTitle = sectionTitle;
    rows.push({ id: notification.id, notification, timeLabel });
  }
  return rows;
}
