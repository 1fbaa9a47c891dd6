import * as Calendar from "expo-calendar";
import { Platform } from "react-native";
import deviceCalendar from "./deviceCalendar";

jest.mock("expo-calendar", () => ({
  AlarmMethod: { ALERT: "alert" },
  EntityTypes: { EVENT: "event" },
  getCalendarPermissions: jest.fn(),
  requestCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  listEvents: jest.fn(),
}));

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
const NATIVE_EVENT = {
  ...EVENT_FIELDS,
  startDate: new Date(DETAILS.startsAt),
  endDate: new Date(DETAILS.endsAt),
  alarms: [{ relativeOffset: -120, method: "alert" }],
};

function buildCalendar(overrides) {
  return {
    allowsModifications: true,
    createEvent: jest.fn(async () => ({ id: "7" })),
    ...overrides,
  };
}

function installDefaultCalendar() {
  const defaultCalendar = buildCalendar({ isPrimary: true });
  Calendar.getDefaultCalendarSync.mockReturnValue(defaultCalendar);
  Calendar.getCalendars.mockResolvedValue([
    buildCalendar({ isPrimary: true, allowsModifications: false }),
    buildCalendar({ isPrimary: true, isVisible: false }),
    buildCalendar(),
    defaultCalendar,
  ]);
  return defaultCalendar;
}

async function listEvent(nativeEvent) {
  installDefaultCalendar();
  Calendar.listEvents.mockResolvedValue([nativeEvent]);
  const [event] = await deviceCalendar.listEvents(NATIVE_EVENT.startDate, NATIVE_EVENT.endDate);
  return event;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ["granted", { granted: true, canAskAgain: true }],
  ["denied", { granted: false, canAskAgain: true }],
  ["permanently denied", { granted: false, canAskAgain: false }],
])("requestPermission reports a %s permission", async (name, response) => {
  Calendar.requestCalendarPermissions.mockResolvedValue(response);

  expect(await deviceCalendar.requestPermission()).toBe(response.granted);
});

test("hasPermission does not prompt", async () => {
  Calendar.getCalendarPermissions.mockResolvedValue({ granted: false });

  expect(await deviceCalendar.hasPermission()).toBe(false);
  expect(Calendar.requestCalendarPermissions).not.toHaveBeenCalled();
});

test("createEvent writes the instants and the alert to the default calendar", async () => {
  const defaultCalendar = installDefaultCalendar();

  expect(await deviceCalendar.createEvent(DETAILS)).toBe("7");
  expect(defaultCalendar.createEvent).toHaveBeenCalledWith(NATIVE_EVENT);
});

test("createEvent rejects when the calendar cannot save", async () => {
  installDefaultCalendar().createEvent.mockRejectedValue(new Error("Event could not be saved"));

  await expect(deviceCalendar.createEvent(DETAILS)).rejects.toThrow("Event could not be saved");
});

test("createEvent returns null on an Android phone without a writable calendar", async () => {
  const platformOverride = jest.replaceProperty(Platform, "OS", "android");
  Calendar.getCalendars.mockResolvedValue([buildCalendar({ allowsModifications: false })]);

  const eventId = await deviceCalendar.createEvent(DETAILS).finally(platformOverride.restore);

  expect(eventId).toBeNull();
});

test("a listed event without notes has empty notes", async () => {
  expect((await listEvent({ id: "7", notes: null })).notes).toBe("");
});

test("updating a listed event updates the native event", async () => {
  const nativeEvent = { id: "7", update: jest.fn() };

  await (await listEvent(nativeEvent)).update(DETAILS);

  expect(nativeEvent.update).toHaveBeenCalledWith(NATIVE_EVENT);
});

test("removing a listed event deletes the native event", async () => {
  const nativeEvent = { id: "7", delete: jest.fn() };

  await (await listEvent(nativeEvent)).remove();

  expect(nativeEvent.delete).toHaveBeenCalledTimes(1);
});
