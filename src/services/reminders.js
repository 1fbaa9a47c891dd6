import AsyncStorage from "@react-native-async-storage/async-storage";
import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { isPast } from "date-fns/isPast";
import { createURL } from "expo-linking";
import { getAccountStorageKey } from "../lib/accountStorage";
import { formatVenueAddress } from "../utils/venueFormats";
import * as planApi from "./planApi";

export const REMINDER_LEAD_HOURS = 2;
const EVENT_DURATION_HOURS = 3;
// The search for an event spans this many days on each side, in case the user has moved it.
const EVENT_SEARCH_DAYS = 7;

let lastOperation = Promise.resolve();

/**
 * Runs `operation` on the stored map from gig id to the event details that this phone last wrote,
 * and resolves with the gig ids that have a reminder afterwards. Operations run one at a time, so
 * that two of them never create the same event.
 */
function updateReminders(userId, operation) {
  const storageKey = getAccountStorageKey(userId, "reminders");
  const result = lastOperation.then(async () => {
    const storedJson = (await AsyncStorage.getItem(storageKey)) ?? "[]";
    const reminders = new Map(JSON.parse(storedJson));
    try {
      await operation(reminders);
    } finally {
      const json = JSON.stringify([...reminders]);
      if (json !== storedJson) await AsyncStorage.setItem(storageKey, json);
    }
    return [...reminders.keys()];
  });
  lastOperation = Promise.allSettled([result]);
  return result;
}

/** The line of an event's notes that identifies it as the gig's reminder. */
function buildEventMarker(gigId) {
  return `Added by Earshot: ${createURL(`gigs/${gigId}`)}`;
}

/** @returns {import("../adapters/deviceCalendar").EventDetails} */
function buildEventDetails(gig) {
  return {
    title: `${gig.bandName} at ${gig.placeName}`,
    location: gig.venue ? `${gig.placeName}, ${formatVenueAddress(gig.venue)}` : gig.placeName,
    notes: [gig.priceNote, buildEventMarker(gig.id)].filter(Boolean).join("\n"),
    startsAt: gig.startsAt,
    endsAt: addHours(gig.startsAt, EVENT_DURATION_HOURS).toISOString(),
    timeZone: gig.timeZone,
    alertMinutesBefore: REMINDER_LEAD_HOURS * 60,
  };
}

async function findEvent(calendar, gigId, { startsAt }) {
  const events = await calendar.listEvents(
    addDays(startsAt, -EVENT_SEARCH_DAYS),
    addDays(startsAt, EVENT_SEARCH_DAYS),
  );
  const marker = buildEventMarker(gigId);
  return events.find((event) => event.notes.includes(marker));
}

async function reportEventId(gigId, eventId) {
  try {
    await planApi.setCalendarEventId(gigId, eventId);
  } catch (error) {
    // The calendar works offline. The server's copy only helps a new installation find the event.
    if (!error.isUnreachable) throw error;
  }
}

/** Adds the event of a planned GigDetail, unless it exists or no calendar is writable. */
export function addReminder(calendar, userId, gig) {
  return updateReminders(userId, async (reminders) => {
    const details = buildEventDetails(gig);
    const event = await findEvent(calendar, gig.id, reminders.get(gig.id) ?? details);
    await event?.update(details);
    const eventId = event?.id ?? (await calendar.createEvent(details));
    if (eventId === null) return;
    reminders.set(gig.id, details);
    await reportEventId(gig.id, eventId);
  });
}

export function removeReminder(calendar, userId, gig) {
  return updateReminders(userId, async (reminders) => {
    const event = await findEvent(calendar, gig.id, reminders.get(gig.id) ?? gig);
    await event?.remove();
    reminders.delete(gig.id);
    await reportEventId(gig.id, null);
  });
}

/** Updates or removes one event. Returns its details, or null if it no longer needs tracking. */
async function reconcileEvent(event, writtenDetails, gig) {
  // An old plan may be beyond the first page, so its absence does not mean that it was removed.
  if (!gig && isPast(writtenDetails.endsAt)) return null;
  if (!gig || gig.state === "cancelled") {
    await event.remove();
    return null;
  }
  const details = buildEventDetails(gig);
  if (JSON.stringify(details) !== JSON.stringify(writtenDetails)) await event.update(details);
  return isPast(details.endsAt) ? null : details;
}

/** Brings the calendar in line with the server's plans. It never prompts or creates an event. */
export function reconcileReminders(calendar, userId) {
  return updateReminders(userId, async (reminders) => {
    if (!(await calendar.hasPermission())) return;
    // Cached plans may be stale or hold unsaved changes, and must not cause a removal.
    const { items: plans } = await planApi.listPlans();

    const untrackedPlans = plans.filter(
      (plan) => plan.calendarEventId && !plan.isPast && !reminders.has(plan.gigId),
    );
    for (const { gig } of untrackedPlans) reminders.set(gig.id, buildEventDetails(gig));

    for (const [gigId, writtenDetails] of [...reminders]) {
      const event = await findEvent(calendar, gigId, writtenDetails);
      const gig = plans.find((plan) => plan.gigId === gigId)?.gig;
      const details = event && (await reconcileEvent(event, writtenDetails, gig));
      if (details) reminders.set(gigId, details);
      else reminders.delete(gigId);
    }
  });
}
