import { screen, waitFor } from "@testing-library/react-native";
import createFakeCalendar from "../../dev/fakes/createFakeCalendar";
import createFakeLocation from "../../dev/fakes/createFakeLocation";
import apiClient from "../../src/lib/apiClient";
import { fillField, pressButton, pressControl } from "../support/interactions";
import { getPointNorthOf } from "../support/points";
import { createAccount, readEmailedCode } from "../support/realAccounts";
import { createBand } from "../support/realBands";
import { publishGig } from "../support/realGigs";
import { createVenue } from "../support/realVenues";
import { renderApp, restartApp } from "../support/renderApp";
import { setUpRealServer, setUpStubServer } from "../support/servers";
import { readStoredText } from "../support/storage";

const unreachableServer = setUpStubServer();
const server = setUpRealServer();
let fan;
let gig;

beforeEach(async () => {
  const owner = await createAccount(server, "Ada Reyes");
  const venue = await createVenue(owner, { name: "The Copper Heron", address: "410 Alder St" });
  gig = await publishGig(owner, await createBand(owner), { venueId: venue.id });
  fan = await createAccount(server);
});

const openGig = (adapters) => renderApp({ token: fan.token, path: `gigs/${gig.id}`, adapters });
const openTab = (path) => renderApp({ token: fan.token, path });
const startGig = () => server.executeSql("UPDATE gigs SET starts_at = now() - interval '10 min'");
const listPlans = async () => (await fan.api.get("/plans")).items;

async function openGigWithReminder() {
  const adapters = await openGig();
  await pressButton("Remind me");
  await screen.findByRole("button", { name: "Reminder set", disabled: false });
  return adapters;
}

describe("check-in", () => {
  beforeEach(startGig);

  test("acceptance check 10: 1 km away, the button is disabled and names the distance", async () => {
    await openGig({ location: createFakeLocation({ position: getPointNorthOf(gig, 1000) }) });

    expect(await screen.findByText("You're 1 km from the venue")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Check in" })).toBeDisabled();
  });

  test("acceptance check 10: the server refuses an attempt from 1 km away", async () => {
    const { getCurrentPosition } = createFakeLocation({ position: getPointNorthOf(gig, 1000) });
    const { location } = await openGig();
    // The tracked position is at the venue and enables the button, but the fresh fix is not.
    location.getCurrentPosition = getCurrentPosition;

    await pressButton("Check in");

    expect(await screen.findByText(/1 km from the venue\. Check in when/)).toBeOnTheScreen();
    expect((await fan.api.get("/me")).rankPoints).toBe(0);
  });

  test("acceptance check 10: at 100 m it adds 10 points and awards the first badge", async () => {
    await openGig({ location: createFakeLocation({ position: getPointNorthOf(gig, 100) }) });

    await pressButton("Check in");

    expect(await screen.findByText("+10")).toBeOnTheScreen();
    expect(screen.getByText("First gig")).toBeOnTheScreen();
    expect(await fan.api.get("/me")).toMatchObject({
      rankPoints: 10,
      badges: [{ id: "first_gig" }],
    });
  });

  test("a check-in from My plans shows on the profile", async () => {
    await fan.api.post("/plans", { gigId: gig.id });
    const location = createFakeLocation({ position: getPointNorthOf(gig, 100) });
    await renderApp({ token: fan.token, path: "plans", adapters: { location } });

    await pressButton("Check in");
    await pressButton("Enjoy the gig");
    await pressControl("tab", "Profile");

    expect(await screen.findByLabelText("High five, locked, 1 of 5 gigs")).toBeOnTheScreen();
    expect(screen.getByText("4 more gigs to reach Regular")).toBeOnTheScreen();
  });

  test("the history lists a check-in", async () => {
    await fan.api.post("/checkins", { gigId: gig.id, ...getPointNorthOf(gig, 0) });
    await openTab("profile");

    await pressButton("Check-ins: 1");

    expect(await screen.findByText("+10 points")).toBeOnTheScreen();
  });
});

describe("reminders", () => {
  test("acceptance check 11: denied calendar access keeps the plan and shows a toast", async () => {
    await openGig({ calendar: createFakeCalendar({ isPermissionGranted: false }) });

    await pressButton("Remind me");

    expect(await screen.findByText(/Allow calendar access to get a reminder/)).toBeOnTheScreen();
    expect(await listPlans()).toMatchObject([{ gigId: gig.id, calendarEventId: null }]);
  });

  test("the event has the venue, the address, the instant and a 2-hour alert", async () => {
    const { calendar } = await openGigWithReminder();

    expect([...calendar.events.values()]).toMatchObject([
      {
        title: "Paper Lanterns at The Copper Heron",
        location: "The Copper Heron, 410 Alder St, Austin",
        startsAt: gig.startsAt,
        alertMinutesBefore: 120,
      },
    ]);
  });

  test("a guest's reminder completes after sign-in", async () => {
    await server.executeSql("DELETE FROM rate_limit_counters");
    await renderApp({ path: `gigs/${gig.id}` });

    await pressButton("Remind me");
    await fillField("Email", fan.user.email);
    await pressButton("Email me a code");
    await screen.findByText("Check your email");
    await fillField("6-digit code", readEmailedCode(server, fan.user.email));

    expect(await screen.findByRole("button", { name: "Reminder set" })).toBeOnTheScreen();
  });

  test("removing the plan removes its event", async () => {
    const { calendar } = await openGigWithReminder();

    await pressButton("In your plans");

    await waitFor(() => expect(calendar.events.size).toBe(0));
  });

  test("the event of a gig that was cancelled while the app was closed is removed", async () => {
    const adapters = await openGigWithReminder();
    await server.executeSql("UPDATE gigs SET state = 'cancelled'");

    await restartApp({ adapters });

    await waitFor(() => expect(adapters.calendar.events.size).toBe(0));
  });
});

describe("My plans", () => {
  test("without plans it invites the user to explore the map", async () => {
    await openTab("plans");

    expect(await screen.findByText("No plans yet — explore the map.")).toBeOnTheScreen();
  });

  test("after an offline start, a plan opens with its address", async () => {
    await fan.api.post("/plans", { gigId: gig.id });
    const adapters = await openTab("plans");
    await waitFor(async () => expect(await readStoredText()).toContain(`"gigId":"${gig.id}"`));
    unreachableServer.setSwitches({ isUnreachable: true });
    apiClient.defaults.baseURL = unreachableServer.url;

    await restartApp({ adapters, path: "plans" });
    await pressButton(/Paper Lanterns/);

    expect(await screen.findByText(/410 Alder St/)).toBeOnTheScreen();
  });
});

describe("Profile", () => {
  async function waitForUser(expectedFields) {
    await waitFor(async () => expect(await fan.api.get("/me")).toMatchObject(expectedFields));
  }

  test("saves a new display name", async () => {
    await openTab("profile");

    await pressButton(/Display name/);
    await fillField("Your name", "  Zoë  Park ");
    await pressButton("Save name");

    await waitForUser({ displayName: "Zoë Park" });
  });

  test("saves preferred styles", async () => {
    await openTab("profile");

    await pressButton(/Styles you like/);
    await pressControl("checkbox", "Jazz");
    await pressButton("Save styles");

    await waitForUser({ preferredStyles: ["jazz"] });
  });

  test("turns a role on", async () => {
    await openTab("profile");

    await pressControl("switch", "I run a venue");

    await waitForUser({ roles: ["audience", "venue"] });
  });

  test("unfollows a followed band", async () => {
    await fan.api.post("/follows", { bandId: gig.bandId });
    await openTab("profile");

    await pressButton("Following: 1");
    await pressButton("Unfollow Paper Lanterns");

    expect(await screen.findByText("No bands yet")).toBeOnTheScreen();
  });
});
