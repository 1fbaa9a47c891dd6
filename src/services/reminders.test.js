import AsyncStorage from "@react-native-async-storage/async-storage";
import createFakeCalendar from "../../dev/fakes/createFakeCalendar";
import { buildGigFixture, setPlannedGigs } from "../../tests/support/planFixtures";
import { setUpStubServer } from "../../tests/support/servers";
import { addReminder, reconcileReminders, removeReminder } from "./reminders";

const USER_ID = "user-1";

const server = setUpStubServer();
let calendar;
let gig;

const listEvents = () => [...calendar.events.values()];

beforeEach(() => {
  calendar = createFakeCalendar();
  gig = buildGigFixture(server, { hoursUntilStart: 48 });
  setPlannedGigs(server, [gig], { calendarEventId: "1" });
});

test("three parallel adds create one event", async () => {
  await Promise.all([1, 2, 3].map(() => addReminder(calendar, USER_ID, gig)));

  expect(listEvents()).toHaveLength(1);
});

test("adding after the event was deleted in the calendar creates one new event", async () => {
  await addReminder(calendar, USER_ID, gig);
  calendar.events.clear();

  await addReminder(calendar, USER_ID, gig);

  expect([...calendar.events.keys()]).toEqual(["2"]);
});

test("an address that names its town is not followed by the town again", async () => {
  const venue = { address: "410 Alder St, Austin", town: "Austin" };

  await addReminder(calendar, USER_ID, { ...gig, placeName: "The Kiln", venue });

  expect(listEvents()[0].location).toBe("The Kiln, 410 Alder St, Austin");
});

test("adding works while the server is unreachable", async () => {
  server.setSwitches({ isUnreachable: true });

  expect(await addReminder(calendar, USER_ID, gig)).toEqual([gig.id]);
});

test("removing deletes the event", async () => {
  await addReminder(calendar, USER_ID, gig);

  await removeReminder(calendar, USER_ID, gig);

  expect(listEvents()).toEqual([]);
});

test("removing clears the event's id on the server", async () => {
  await addReminder(calendar, USER_ID, gig);

  await removeReminder(calendar, USER_ID, gig);

  expect(server.getRequests("PATCH /plans/{gig_id}").at(-1).body).toEqual({
    calendarEventId: null,
  });
});

test("an unrelated event that has the plan's calendarEventId is left alone", async () => {
  await calendar.createEvent({ notes: "Dentist", startsAt: gig.startsAt, endsAt: gig.startsAt });
  setPlannedGigs(server, [{ ...gig, state: "cancelled" }], { calendarEventId: "1" });

  await reconcileReminders(calendar, USER_ID);

  expect(calendar.events.get("1").notes).toBe("Dentist");
});

describe("reconciling a reminder", () => {
  beforeEach(() => addReminder(calendar, USER_ID, gig));

  test("moves the event when the gig moves", async () => {
    const movedGig = buildGigFixture(server, { id: gig.id, hoursUntilStart: 24 * 30 });
    setPlannedGigs(server, [movedGig]);

    await reconcileReminders(calendar, USER_ID);

    expect(listEvents()).toMatchObject([{ startsAt: movedGig.startsAt }]);
  });

  test("removes the event when the gig is cancelled", async () => {
    setPlannedGigs(server, [{ ...gig, state: "cancelled" }]);

    await reconcileReminders(calendar, USER_ID);

    expect(listEvents()).toEqual([]);
  });

  test("removes the event when the plan was removed on another device", async () => {
    setPlannedGigs(server, []);

    await reconcileReminders(calendar, USER_ID);

    expect(listEvents()).toEqual([]);
  });

  test("keeps the event of an upcoming plan on a later page", async () => {
    const buildPlan = (plannedGig) =>
      server.buildFixture("PlanResponse", { gigId: plannedGig.id, gig: plannedGig, isPast: false });
    server.setResponse("GET /plans", ({ query }) =>
      query.cursor
        ? { items: [buildPlan(gig)] }
        : { items: [buildPlan(buildGigFixture(server))], nextCursor: "page-2" },
    );

    expect(await reconcileReminders(calendar, USER_ID)).toEqual([gig.id]);
  });

  test("keeps the user's edits while the gig is unchanged", async () => {
    calendar.events.get("1").title = "Date night";

    await reconcileReminders(calendar, USER_ID);

    expect(listEvents()).toMatchObject([{ title: "Date night" }]);
  });

  test("keeps the event when the plans fail to load", async () => {
    server.setSwitches({ isFailing: true });

    await expect(reconcileReminders(calendar, USER_ID)).rejects.toThrow();

    expect(listEvents()).toHaveLength(1);
  });

  test("forgets an event that the user deleted", async () => {
    calendar.events.clear();

    expect(await reconcileReminders(calendar, USER_ID)).toEqual([]);
  });

  test("finds the event again after a reinstallation", async () => {
    await AsyncStorage.clear();

    expect(await reconcileReminders(calendar, USER_ID)).toEqual([gig.id]);
  });
});
