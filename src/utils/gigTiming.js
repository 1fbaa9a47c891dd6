import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { formatLocal } from "./dateFormats";

// The server's GIG_DURATION, repeated so that a cached gig also ends while the phone is offline.
const GIG_DURATION_MS = 4 * millisecondsInHour;
const NIGHT_START_HOUR = 17;
const NIGHT_END_HOUR = 6;

export function hasGigTimePassed(gig, nowMs) {
  return nowMs > Date.parse(gig.startsAt) + GIG_DURATION_MS;
}

/** @returns {"cancelled" | "past" | "onNow" | "upcoming"} */
export function getGigPhase(gig, nowMs) {
  if (gig.state === "cancelled") return "cancelled";
  if (hasGigTimePassed(gig, nowMs)) return "past";
  return nowMs >= Date.parse(gig.startsAt) ? "onNow" : "upcoming";
}

/** Returns the start and the current time on the venue's clock, as the UTC fields of Dates. */
function getVenueTimes(gig, nowMs) {
  const start = new Date(`${gig.startsAtLocal}Z`);
  const utcOffsetMs = start - Date.parse(gig.startsAt);
  return { start, now: new Date(nowMs + utcOffsetMs) };
}

function countDaysUntilStart({ start, now }, dayStartHour = 0) {
  const getDayIndex = (date) =>
    Math.floor((date - dayStartHour * millisecondsInHour) / millisecondsInDay);
  return getDayIndex(start) - getDayIndex(now);
}

/** The gig's calendar date at the venue: `Today`, `Tomorrow` or the date in `formatName`. */
export function formatGigDate(gig, nowMs, formatName) {
  const dayCount = countDaysUntilStart(getVenueTimes(gig, nowMs));
  return ["Today", "Tomorrow"][dayCount] ?? formatLocal(gig.startsAtLocal, formatName);
}

/** `Tonight`, `Today`, `Tomorrow` or `Sat, May 15`. A night lasts until 06:00. */
export function formatGigDay(gig, nowMs) {
  const venueTimes = getVenueTimes(gig, nowMs);
  const startHour = venueTimes.start.getUTCHours();
  const startsAtNight = startHour >= NIGHT_START_HOUR || startHour < NIGHT_END_HOUR;
  const isTonight = startsAtNight && countDaysUntilStart(venueTimes, NIGHT_END_HOUR) === 0;
  return isTonight ? "Tonight" : formatGigDate(gig, nowMs, "shortDate");
}

/** `Tonight · 9:00 PM` or `On now · 9:00 PM` */
export function formatGigStart(gig, nowMs) {
  const day = getGigPhase(gig, nowMs) === "onNow" ? "On now" : formatGigDay(gig, nowMs);
  return `${day} · ${formatLocal(gig.startsAtLocal, "time")}`;
}
