import { isAfter } from "date-fns/isAfter";
import { isBefore } from "date-fns/isBefore";
import { formatLocal } from "./dateFormats";
import { calculateDistanceKm } from "./geography";
import { formatDistance } from "./numberFormats";

/**
 * @typedef {object} CheckInStatus
 * @property {string} code Only `ready` enables the button.
 * @property {string} title
 * @property {string} message
 * @property {string} [reason] A short form, shown beside the disabled button.
 */

const CANCELLED_STATUS = {
  code: "cancelled",
  title: "This gig was cancelled",
  message: "It won't go ahead, so there's no check-in.",
};

const CHECKED_IN_STATUS = {
  code: "checkedIn",
  title: "You checked in",
  message: "This gig counts towards your rank and badges.",
};

const CLOSED_STATUS = {
  code: "closed",
  title: "This gig has ended",
  message: "Check-in is closed.",
};

const NOT_LOADED_STATUS = {
  code: "notLoaded",
  title: "Check in at the venue",
  message: "Earn points towards your rank and badges.",
  reason: "Loading check-in times",
};

const OFFLINE_STATUS = {
  code: "offline",
  title: "Check in when you're back online",
  message: "Earshot confirms each check-in as you make it.",
  reason: "Check-in needs a connection",
};

const NO_PERMISSION_STATUS = {
  code: "noPermission",
  title: "Location access is off",
  message: "Check-in uses your location to confirm that you're at the venue.",
  reason: "Check-in needs your location",
};

const NO_POSITION_STATUS = {
  code: "noPosition",
  title: "We can't see where you are",
  message: "Make sure that location services are on, then try again.",
  reason: "Check-in needs your location",
};

const IMPRECISE_STATUS = {
  code: "imprecise",
  title: "Your location is approximate",
  message: "Turn on precise location for Earshot, or step outside for a better signal.",
  reason: "Check-in needs a precise location",
};

function describeTooEarly({ opensAtLocal, points }) {
  const openingTime = formatLocal(opensAtLocal, "time");
  return {
    code: "tooEarly",
    title: `Earn ${points} points at this gig`,
    message: `Check in at the venue from ${openingTime}.`,
    reason: `Check-in opens ${formatLocal(opensAtLocal, "shortDate")} at ${openingTime}`,
  };
}

/** @returns {CheckInStatus} The status for `position`, given that the window is open. */
export function getPositionStatus(gig, position) {
  const { radiusMeters, closesAtLocal, points } = gig.checkIn;
  const distanceMeters = Math.round(calculateDistanceKm(position, gig) * 1000);
  const accuracyMeters = position.accuracyMeters ?? 0;

  const couldBeInRange = distanceMeters - accuracyMeters <= radiusMeters;
  if (couldBeInRange && accuracyMeters > radiusMeters) return IMPRECISE_STATUS;
  if (distanceMeters > radiusMeters) {
    // Rounds up to 10 m, so that a distance beyond the radius never reads as the radius.
    const distance = formatDistance(Math.ceil(distanceMeters / 10) / 100);
    return {
      code: "tooFar",
      title: `You're ${distance} from the venue`,
      message: `Check in when you're within ${radiusMeters} m.`,
      reason: `Too far to check in: ${distance} away`,
    };
  }
  return {
    code: "ready",
    title: "You're here",
    message: `Check in by ${formatLocal(closesAtLocal, "time")} to earn ${points} points.`,
  };
}

/**
 * Predicts the server's decision from the terms in `gig.checkIn`, which a GigSummary lacks.
 *
 * @returns {CheckInStatus}
 */
export function getCheckInStatus({
  gig,
  nowMs,
  isCheckedIn,
  isOffline,
  isPermissionGranted,
  position,
}) {
  if (gig.state === "cancelled") return CANCELLED_STATUS;
  if (isCheckedIn) return CHECKED_IN_STATUS;
  if (!gig.checkIn) return isOffline ? OFFLINE_STATUS : NOT_LOADED_STATUS;
  if (isBefore(nowMs, gig.checkIn.opensAt)) return describeTooEarly(gig.checkIn);
  if (isAfter(nowMs, gig.checkIn.closesAt)) return CLOSED_STATUS;
  if (isOffline) return OFFLINE_STATUS;
  if (!isPermissionGranted) return NO_PERMISSION_STATUS;
  return position ? getPositionStatus(gig, position) : NO_POSITION_STATUS;
}
