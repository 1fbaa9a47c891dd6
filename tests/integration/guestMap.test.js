import { screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { nextTuesday } from "date-fns/nextTuesday";
import { parseISO } from "date-fns/parseISO";
import { setISODay } from "date-fns/setISODay";
import createFakeLocation, { DOWNTOWN_AUSTIN } from "../../dev/fakes/createFakeLocation";
import { fillField, pressButton, pressControl } from "../support/interactions";
import { getPointNorthOf } from "../support/points";
import { createAccount } from "../support/realAccounts";
import { createBand } from "../support/realBands";
import { getAustinTime, publishGig } from "../support/realGigs";
import { renderApp } from "../support/renderApp";
import { setUpRealServer } from "../support/servers";

const DALLAS = { lat: 32.7831, lng: -96.8067 };
const ISO_SATURDAY = 6;

const server = setUpRealServer();
let account;
let band;

beforeEach(async () => {
  account = await createAccount(server);
  band = await createBand(account, { styles: ["rock", "folk"] });
});

/** Publishes gigs on consecutive days, `distanceKm` north of the user. */
async function publishGigs(gigCount, { distanceKm = 0, hour = 21, ...overrides } = {}) {
  const { lat } = getPointNorthOf(DOWNTOWN_AUSTIN, distanceKm * 1000);
  for (let index = 1; index <= gigCount; index += 1) {
    const startsAtLocal = `${formatDate(addDays(getAustinDate(), index))}T${hour}:00:00`;
    await publishGig(account, band, { lat, startsAtLocal, ...overrides });
  }
}

function getAustinDate() {
  return parseISO(getAustinTime(0).split("T")[0]);
}

function formatDate(date) {
  return lightFormat(date, "yyyy-MM-dd");
}

/** Publishes a gig on this Saturday night. If that has passed, the gig is on now instead. */
async function publishWeekendGig(overrides) {
  const { id } = await publishGig(account, band, overrides);
  await server.executeSql(
    `UPDATE gigs SET starts_at = greatest(now(), $1::timestamp AT TIME ZONE time_zone) WHERE id = $2`,
    [`${formatDate(setISODay(getAustinDate(), ISO_SATURDAY))} 21:00`, id],
  );
}

function findButton(name) {
  return screen.findByRole("button", { name });
}

test("acceptance check 1: a fresh install opens the map with pins and no account prompt", async () => {
  await publishGigs(1);

  await renderApp();

  expect(await findButton("Paper Lanterns at Lantern Yard, Rock")).toBeOnTheScreen();
  expect(screen.queryByText(/sign in/i)).not.toBeOnTheScreen();
});

test("a pin opens the gig card, which opens Gig detail", async () => {
  await publishGigs(1, { distanceKm: 2 });
  await renderApp();

  await pressButton("Paper Lanterns at Lantern Yard, Rock");
  await pressButton("· 2 km");

  expect(await findButton(/Directions/)).toBeOnTheScreen();
});

test("acceptance check 2: with 2 gigs within 10 km and 6 within 25 km, Near me shows 25 km", async () => {
  await publishGigs(2, { distanceKm: 5 });
  await publishGigs(4, { distanceKm: 20, hour: 14 });
  const location = createFakeLocation({ position: DALLAS });
  await renderApp({ adapters: { location } });
  await findButton("Area: Dallas, Texas, 100 km");

  location.setPosition(DOWNTOWN_AUSTIN);
  await pressButton("Near me");

  expect(await findButton("Area: Austin, Texas, 25 km")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "List 6 gigs" })).toBeOnTheScreen();
});

test("acceptance check 3: Weekend shows only Saturday's gig and updates the style count", async () => {
  await publishWeekendGig({ placeName: "Saturday Hall" });
  const startsAtLocal = `${formatDate(nextTuesday(getAustinDate()))}T21:00:00`;
  await publishGigs(1, { distanceKm: 60, placeName: "Tuesday Hall", startsAtLocal });
  await renderApp();
  await screen.findByRole("checkbox", { name: "Rock 2" });

  await pressButton("When: Upcoming");
  await pressControl("radio", "Weekend");

  expect(await screen.findByRole("checkbox", { name: "Rock 1" })).toBeOnTheScreen();
  expect(await findButton(/Saturday Hall/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Tuesday Hall/ })).not.toBeOnTheScreen();
});

test("a chosen day shows a gig beyond the next 30 days", async () => {
  const day = formatDate(addDays(getAustinDate(), 90));
  await publishGigs(1, { startsAtLocal: `${day}T21:00:00` });
  await renderApp();

  await pressButton("When: Upcoming");
  await pressControl("radio", "Pick a day");
  await fillField("Picker value", day);

  expect(await findButton(/Paper Lanterns at/)).toBeOnTheScreen();
});

test("gigs at one point share a counted pin that lists all of them", async () => {
  await publishGigs(5, { style: "rock" });
  await publishGigs(3, { style: "folk", hour: 14 });
  await renderApp();

  await pressButton("8 gigs at Lantern Yard");

  expect(await screen.findAllByText("Paper Lanterns")).toHaveLength(8);
});

test("each style chip counts its gigs", async () => {
  await publishGigs(5, { style: "rock" });
  await publishGigs(3, { style: "folk", hour: 14 });

  await renderApp();

  expect(await screen.findByRole("checkbox", { name: "Rock 5" })).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Folk & country 3" })).toBeOnTheScreen();
});

test("with location denied, the area picker leads to the gigs of a postcode", async () => {
  await publishGigs(1);
  await renderApp({ adapters: { location: createFakeLocation({ permission: "denied" }) } });

  await fillField("Town or postcode", " 78701 ");
  await pressButton("78701 Austin");

  expect(await findButton(/Paper Lanterns at/)).toBeOnTheScreen();
});

test("an area with no gigs leads to the nearest town that has some", async () => {
  await publishGigs(1, DALLAS);
  await renderApp();

  await pressButton("Go to Dallas");

  expect(await findButton(/Paper Lanterns at/)).toBeOnTheScreen();
});
