import { Platform } from "react-native";
import {
  buildNativeCalendar,
  buildNativeEvent,
  calendarEventMock,
  calendarMock,
  calendarModule,
} from "../../tests/support/native/calendar";
import { createNativeError, PERMISSION_RESPONSES } from "../../tests/support/native/expoModules";
import deviceCalendar from "./deviceCalendar";

const EVENT_FIELDS = {
  title: "Marlowe Quartet at The Copper Heron",
  location: "The Copper Heron, 410 Alder St",
  notes: "$12 at the door",
  timeZone: "America/Chicago",
};
const DETAILS = {
  ...EVENT_FIELDS,
  startsAt: "2030-05-18T02:00:00Z",
  endsAt: "2030-05-18T05:00:00Z",
  alertMinutesBefore: 120,
};
const EVENT_RECORD = {
  ...EVENT_FIELDS,
  startDate: "2030-05-18T02:00:00.000Z",
  endDate: "2030-05-18T05:00:00.000Z",
  alarms: [{ relativeOffset: -120, method: "alert" }],
};
const READ_ONLY_CALENDAR = { id: "holidays", allowsModifications: false };
const WRITABLE_CALENDARS = Platform.select({
  ios: [{ id: "work" }, { id: "default" }],
  android: [
    { id: "hidden", isPrimary: true, isVisible: false },
    { id: "work", isPrimary: false, isVisible: true },
    { id: "default", isPrimary: true, isVisible: true },
  ],
});

function setCalendars(calendars) {
  calendarModule.getCalendars.mockImplementation(async () => calendars.map(buildNativeCalendar));
  calendarModule.getDefaultCalendarSync.mockImplementation(() => {
    const defaultCalendar = calendars.find(({ id }) => id === "default");
    if (defaultCalendar) return buildNativeCalendar(defaultCalendar);
    throw createNativeError(
      "ERR_DEFAULT_CALENDAR_NOT_FOUND",
      "Could not find the default calendar",
    );
  });
}

async function listEvent(fields) {
  calendarMock.listEvents.mockResolvedValueOnce([buildNativeEvent({ id: "7", ...fields })]);
  const [event] = await deviceCalendar.listEvents(
    new Date(DETAILS.startsAt),
    new Date(DETAILS.endsAt),
  );
  return event;
}

beforeEach(() => {
  jest.clearAllMocks();
  setCalendars([READ_ONLY_CALENDAR, ...WRITABLE_CALENDARS]);
  calendarMock.listEvents.mockResolvedValue([]);
  calendarMock.createEvent.mockResolvedValue(buildNativeEvent({ id: "7" }));
});

test.each([
  ["granted", true],
  ["denied", false],
  ["permanentlyDenied", false],
])("requestPermission reports %s as %s", async (responseName, expectedResult) => {
  calendarModule.requestCalendarPermissions.mockResolvedValue(PERMISSION_RESPONSES[responseName]);

  expect(await deviceCalendar.requestPermission()).toBe(expectedResult);
});

test("hasPermission does not prompt", async () => {
  expect(await deviceCalendar.hasPermission()).toBe(false);
  expect(calendarModule.requestCalendarPermissions).not.toHaveBeenCalled();
});

test("createEvent writes the instants and the alert", async () => {
  expect(await deviceCalendar.createEvent(DETAILS)).toBe("7");
  expect(calendarMock.createEvent).toHaveBeenCalledWith(EVENT_RECORD);
});

test("createEvent writes to the default calendar", async () => {
  await deviceCalendar.createEvent(DETAILS);

  expect(calendarMock.createEvent.mock.contexts).toMatchObject([{ id: "default" }]);
});

test("createEvent rejects when the calendar cannot save", async () => {
  const error = createNativeError("ERR_EVENTS_COULD_NOT_BE_CREATED", "Event could not be created");
  calendarMock.createEvent.mockRejectedValue(error);

  await expect(deviceCalendar.createEvent(DETAILS)).rejects.toBe(error);
});

test("createEvent returns null without a writable calendar", async () => {
  setCalendars([READ_ONLY_CALENDAR]);

  expect(await deviceCalendar.createEvent(DETAILS)).toBeNull();
});

test("a listed event without notes has empty notes", async () => {
  expect((await listEvent({ notes: null })).notes).toBe("");
});

test("updating a listed event sends the record and the list of null fields", async () => {
  await (await listEvent()).update(DETAILS);

  expect(calendarEventMock.update).toHaveBeenCalledWith(EVENT_RECORD, []);
});

test("removing a listed event deletes the native event", async () => {
  await (await listEvent()).remove();

  expect(calendarEventMock.delete.mock.contexts).toMatchObject([{ id: "7" }]);
});
