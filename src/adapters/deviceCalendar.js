import * as Calendar from "expo-calendar";
import { Platform } from "react-native";

/**
 * @typedef {object} EventDetails
 * @property {string} title
 * @property {string} location
 * @property {string} notes
 * @property {string} startsAt An ISO 8601 instant.
 * @property {string} endsAt An ISO 8601 instant.
 * @property {string} timeZone
 * @property {number} alertMinutesBefore
 */

/** @param {EventDetails} details */
function convertToNativeEvent({ startsAt, endsAt, alertMinutesBefore, ...fields }) {
  return {
    ...fields,
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
    alarms: [{ relativeOffset: -alertMinutesBefore, method: Calendar.AlarmMethod.ALERT }],
  };
}

async function listWritableCalendars() {
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  // Android fires no alerts for a hidden calendar. iOS does not report visibility.
  return calendars.filter(
    (calendar) => calendar.allowsModifications && calendar.isVisible !== false,
  );
}

async function findDefaultCalendar() {
  const calendars = await listWritableCalendars();
  if (calendars.length === 0) return null;
  if (Platform.OS === "ios") return Calendar.getDefaultCalendarSync();
  return calendars.find((calendar) => calendar.isPrimary) ?? calendars[0];
}

export default {
  /** Reads the permission without prompting. */
  async hasPermission() {
    return (await Calendar.getCalendarPermissions()).granted;
  },

  /** Asks for full access, because write-only access cannot update or remove an event. */
  async requestPermission() {
    return (await Calendar.requestCalendarPermissions()).granted;
  },

  /**
   * @param {EventDetails} details
   * @returns {Promise<string | null>} The event's id, or null if no calendar is writable.
   */
  async createEvent(details) {
    const calendar = await findDefaultCalendar();
    return calendar ? (await calendar.createEvent(convertToNativeEvent(details))).id : null;
  },

  /**
   * Lists by date because lookup by id is unreliable: on iOS, expo-calendar reports an event's
   * `calendarItemIdentifier` but searches by `eventIdentifier`.
   */
  async listEvents(startDate, endDate) {
    const calendars = await listWritableCalendars();
    // The events of `Calendar.listEvents` lack the wrapper that converts the arguments of `update`.
    const eventLists = await Promise.all(
      calendars.map((calendar) => calendar.listEvents(startDate, endDate)),
    );
    return eventLists.flat().map((event) => ({
      id: event.id,
      notes: event.notes ?? "",
      update: (details) => event.update(convertToNativeEvent(details)),
      remove: () => event.delete(),
    }));
  },
};
