import { installExpoModule, PERMISSION_RESPONSES } from "./expoModules";

/** The methods of every native calendar. `mock.contexts` holds the calendar of each call. */
export const calendarMock = { createEvent: jest.fn(), listEvents: jest.fn() };

class ExpoCalendar {}
Object.assign(ExpoCalendar.prototype, calendarMock);

/** The methods of every native event. */
export const calendarEventMock = { update: jest.fn(), delete: jest.fn() };

class ExpoCalendarEvent {}
Object.assign(ExpoCalendarEvent.prototype, calendarEventMock);

export const calendarModule = installExpoModule("CalendarNext", {
  ExpoCalendar,
  ExpoCalendarEvent,
  ExpoCalendarAttendee: class {},
  ExpoCalendarReminder: class {},
  getCalendarPermissions: jest.fn(async () => PERMISSION_RESPONSES.undetermined),
  requestCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
});

export function buildNativeCalendar(fields) {
  return Object.assign(new ExpoCalendar(), { allowsModifications: true }, fields);
}

export function buildNativeEvent(fields) {
  return Object.assign(new ExpoCalendarEvent(), fields);
}
