// Pins then show at once. usePinDrop.test.js and the integration tests cover their animation.
import "../../../tests/support/native/reducedMotion";
import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import createFakeLocation, { DOWNTOWN_AUSTIN } from "../../../dev/fakes/createFakeLocation";
import {
  fillField,
  pressBack,
  pressButton,
  pressControl,
} from "../../../tests/support/interactions";
import { describeOnPlatform } from "../../../tests/support/platforms";
import { renderApp, restartApp } from "../../../tests/support/renderApp";
import { setUpStubServer } from "../../../tests/support/servers";
import queryClient from "../../lib/queryClient";
import { createSeededRandom } from "../../utils/seededRandom";

const ROCK_PIN = "Amber Keys at Lantern Yard, Rock";
const JAZZ_PIN = "Marlowe Quartet at Lantern Yard, Jazz";

const server = setUpStubServer();
let rockGig;
let jazzGig;

beforeEach(() => {
  const gig = server.buildFixture("GigSummary", { ...DOWNTOWN_AUSTIN, placeName: "Lantern Yard" });
  rockGig = { ...gig, id: randomUUID(), bandName: "Amber Keys", style: "rock" };
  jazzGig = { ...gig, id: randomUUID(), bandName: "Marlowe Quartet", style: "jazz", lat: 30.32 };
  server.setResponse("GET /gigs", buildPage([rockGig, jazzGig]));
});

function buildPage(items, overrides) {
  const styleCounts = { rock: 1, jazz: 1 };
  return { items, styleCounts, totalCount: items.length, radiusKm: 10, ...overrides };
}

/** Holds the responses of GET /gigs until the returned function is called with a page. */
function deferSearchResponse() {
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  server.setResponse("GET /gigs", () => response);
  return sendResponse;
}

async function renderLoadedMap() {
  await renderApp();
  await screen.findByText("2 gigs");
}

async function storeSearchResults() {
  await renderLoadedMap();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem("query-cache.v1")).toMatch(rockGig.id),
  );
}

function getMarkerLabels() {
  return screen.getAllByTestId("marker").map((marker) => marker.props.accessibilityLabel);
}

test("earlier results stay visible while a filter loads", async () => {
  await renderLoadedMap();
  await screen.findByLabelText(ROCK_PIN);
  deferSearchResponse();

  await pressControl("checkbox", "Jazz 1");

  expect(screen.getByRole("checkbox", { name: "Jazz 1" })).toBeChecked();
  expect(screen.getByLabelText(ROCK_PIN)).toBeOnTheScreen();
});

test("a late response does not replace a newer one", async () => {
  await renderLoadedMap();
  const sendLateResponse = deferSearchResponse();
  await pressControl("checkbox", "Jazz 1");
  await waitFor(() => expect(server.getRequests("GET /gigs").at(-1).query.style).toBe("jazz"));
  server.setResponse("GET /gigs", buildPage([rockGig, jazzGig], { totalCount: 7 }));
  await pressControl("checkbox", "Rock 1");
  await screen.findByText("7 gigs");

  sendLateResponse(buildPage([jazzGig]));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(screen.getByText("7 gigs")).toBeOnTheScreen();
});

test("after a pan, Search this area searches the visible map", async () => {
  await renderLoadedMap();
  expect(screen.queryByText("Search this area")).not.toBeOnTheScreen();

  fireEvent(screen.getByTestId("map"), "moveEnd", { lat: 30.5, lng: -97.7, zoom: 13 });
  await pressButton("Search this area");

  const expectedQuery = { lat: "30.5", lng: "-97.7", radius: expect.any(String) };
  await waitFor(() =>
    expect(server.getRequests("GET /gigs").at(-1).query).toMatchObject(expectedQuery),
  );
});

test("a press on a cluster zooms in until its pins separate", async () => {
  server.setResponse("GET /gigs", buildPage([rockGig, { ...jazzGig, lat: rockGig.lat + 0.002 }]));
  await renderApp();

  await pressButton("Zoom to 2 gigs");

  expect(await screen.findByLabelText(JAZZ_PIN)).toBeOnTheScreen();
});

test("a card of the next gigs opens its gig", async () => {
  await renderApp();

  await pressButton("Marlowe Quartet");

  expect(await screen.findByRole("button", { name: "Directions" })).toBeOnTheScreen();
});

test("the gigId parameter opens that gig's card on its day", async () => {
  server.setResponse("GET /gigs/{gig_id}", jazzGig);

  await renderApp({ path: `?gigId=${jazzGig.id}` });

  expect(await screen.findByText("Marlowe Quartet")).toBeOnTheScreen();
  expect(screen.queryByText("Amber Keys")).not.toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "When: May 17" })).toBeOnTheScreen();
});

test("a city of 2,000 gigs loads every page and mounts at most 150 markers", async () => {
  const getRandomNumber = createSeededRandom("dense city");
  server.setResponse("GET /gigs", ({ query }) => {
    const pageIndex = Number(query.cursor ?? 0);
    const items = Array.from({ length: 200 }, (_, index) => ({
      ...rockGig,
      id: `${pageIndex}-${index}`,
      lat: rockGig.lat + getRandomNumber(-0.08, 0.08),
      lng: rockGig.lng + getRandomNumber(-0.08, 0.08),
    }));
    const nextCursor = pageIndex < 9 ? String(pageIndex + 1) : null;
    return buildPage(items, { totalCount: 2000, nextCursor });
  });
  const countPinnedGigs = () =>
    getMarkerLabels()
      .filter((label) => label !== "Your location")
      .reduce((sum, label) => sum + Number(label.match(/\d+/) ?? 1), 0);

  await renderApp();

  await waitFor(() => expect(countPinnedGigs()).toBe(2000), { timeout: 60_000 });
  expect(getMarkerLabels().length).toBeLessThanOrEqual(150);
});

test("the list groups the results by day", async () => {
  const nextDay = { startsAt: "2030-05-19T02:00:00Z", startsAtLocal: "2030-05-18T21:00:00" };
  server.setResponse("GET /gigs", buildPage([rockGig, { ...jazzGig, ...nextDay }]));
  await renderApp();

  await pressButton("List 2 gigs");

  expect(await screen.findByRole("heading", { name: "Friday, May 17" })).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Saturday, May 18" })).toBeOnTheScreen();
});

test("a filter with no matches can be cleared", async () => {
  await renderLoadedMap();
  server.setResponse("GET /gigs", buildPage([]));
  await pressControl("checkbox", "Metal 0");
  await screen.findByText("No matches within 10 km");
  server.setResponse("GET /gigs", buildPage([rockGig]));

  await pressButton("Clear filters");

  expect(await screen.findByLabelText(ROCK_PIN)).toBeOnTheScreen();
});

test("a failed first search can be retried", async () => {
  server.setRefusal("GET /gigs", 429, { code: "rate_limited", message: "Too many requests." });
  await renderApp();
  await screen.findByText("Too many requests.");
  server.setResponse("GET /gigs", buildPage([rockGig]));

  await pressButton("Try again");

  expect(await screen.findByLabelText(ROCK_PIN)).toBeOnTheScreen();
});

test("a chosen area is offered again as a recent area", async () => {
  const leeds = server.buildFixture("PlaceResponse", { name: "Leeds", region: "England" });
  server.setResponse("GET /places", { items: [leeds] });
  await renderApp();
  await pressButton(/^Area:/);
  await fillField("Town or postcode", "lee");
  await pressButton("Leeds, England");

  await pressButton(/^Area: Leeds, England/);

  expect(await screen.findByRole("heading", { name: "Recent" })).toBeOnTheScreen();
});

describeOnPlatform("android", () => {
  test("the back button returns from a gig card to the next gigs", async () => {
    await renderApp();
    await pressButton(ROCK_PIN);
    expect(screen.queryByText("Marlowe Quartet")).not.toBeOnTheScreen();

    await pressBack();

    expect(screen.getByText("Marlowe Quartet")).toBeOnTheScreen();
  });
});

test("a launch shows the cached gigs before the server answers or a fix arrives", async () => {
  let sendFix;
  const getCurrentPosition = () => new Promise((resolve) => (sendFix = resolve));
  await storeSearchResults();
  deferSearchResponse();

  await restartApp({ adapters: { location: { ...createFakeLocation(), getCurrentPosition } } });

  expect(await screen.findByLabelText(ROCK_PIN)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Near me" })).toBeBusy();
  sendFix(DOWNTOWN_AUSTIN);
});

describe("a cold start with the server down", () => {
  beforeEach(async () => {
    await storeSearchResults();
    server.setSwitches({ isUnreachable: true });
    const location = createFakeLocation({ position: { lat: 30.3, lng: -97.7 } });
    await restartApp({ adapters: { location } });
    await screen.findByText("Showing earlier results");
  });

  test("shows the cached gigs under a banner", async () => {
    expect(await screen.findByLabelText(ROCK_PIN)).toBeOnTheScreen();
    expect(screen.getByText(/Can't reach Earshot · updated/)).toBeOnTheScreen();
  });

  test("opens the detail of a cached gig", async () => {
    await pressButton(ROCK_PIN);
    await pressButton("Amber Keys");

    expect(await screen.findByRole("button", { name: /Directions/ })).toBeOnTheScreen();
  });

  test("filters the cached gigs by style", async () => {
    await pressControl("checkbox", "Jazz 1");

    await screen.findByText("1 gig");
    expect(await screen.findByLabelText(JAZZ_PIN)).toBeOnTheScreen();
    expect(screen.queryByLabelText(ROCK_PIN)).not.toBeOnTheScreen();
  });
});

describe("without a position", () => {
  test("the map opens on the last area, and offers the area picker when the fix fails", async () => {
    let rejectFix;
    const getCurrentPosition = () => new Promise((resolve, reject) => (rejectFix = reject));
    await renderLoadedMap();
    await restartApp({ adapters: { location: { ...createFakeLocation(), getCurrentPosition } } });
    await screen.findByLabelText(ROCK_PIN);

    rejectFix(new Error("Current location is unavailable"));
    await pressButton("Choose an area");

    expect(await screen.findByLabelText("Town or postcode")).toBeOnTheScreen();
  });

  test("a blocked permission links to the phone's settings", async () => {
    await renderApp({ adapters: { location: createFakeLocation({ permission: "blocked" }) } });

    await pressButton("Settings");

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
