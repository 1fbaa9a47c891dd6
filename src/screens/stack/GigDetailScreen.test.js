import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import createFakeLocation, { DOWNTOWN_AUSTIN } from "../../../dev/fakes/createFakeLocation";
import { fillField, pressButton } from "../../../tests/support/interactions";
import { hapticsModule } from "../../../tests/support/native/haptics";
import { buildGigFixture, setPlannedGigs } from "../../../tests/support/planFixtures";
import { renderApp } from "../../../tests/support/renderApp";
import { setUpStubServer } from "../../../tests/support/servers";

const server = setUpStubServer();

beforeEach(() => server.setSwitches({ isEmpty: true }));

async function openGig(gigOverrides, appOptions) {
  const gig = buildGigFixture(server, gigOverrides);
  server.setResponse("GET /gigs/{gig_id}", gig);
  const adapters = await renderApp({ token: server.token, path: `gigs/${gig.id}`, ...appOptions });
  await screen.findByRole("heading", { name: gig.bandName });
  return { gig, adapters };
}

test.each([
  ["agreement", "Booked through Earshot"],
  ["band", "Listed by the band"],
])("a gig with source %s reads %s", async (source, expectedText) => {
  await openGig({ source });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a band's own listing offers Edit instead of Report", async () => {
  const band = server.buildFixture("OwnedBand");
  server.setResponse("GET /me/bands", { items: [band] });

  await openGig({ bandId: band.id, source: "band" });

  expect(await screen.findByRole("button", { name: "Edit gig" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Report this gig" })).not.toBeOnTheScreen();
});

test("Directions opens the phone's maps app", async () => {
  await openGig();

  await pressButton("Directions");

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining("30.267200,-97.743100"));
});

test("Share sends the gig's deep link", async () => {
  const { gig, adapters } = await openGig();

  await pressButton("Share");

  expect(adapters.sharing.shareLink).toHaveBeenCalledWith({
    message: expect.stringContaining("Marlowe Quartet at The Copper Heron"),
    url: `earshot://gigs/${gig.id}`,
  });
});

test.each([
  ["This gig was cancelled", { state: "cancelled" }],
  ["This gig has ended", { hoursUntilStart: -5 }],
])("%s replaces the plan, reminder and check-in actions", async (expectedText, gigOverrides) => {
  await openGig(gigOverrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Add to plans|Remind me|Check in/ })).toBeNull();
});

test("a plan shows before the server answers", async () => {
  const pendingResponses = [];
  server.setResponse("POST /plans", () => new Promise((resolve) => pendingResponses.push(resolve)));
  await openGig();

  await pressButton("Add to plans");
  await waitFor(() => expect(pendingResponses).toHaveLength(1));

  expect(await screen.findByRole("button", { name: "In your plans" })).toBeOnTheScreen();
  pendingResponses.forEach((sendResponse) => sendResponse());
});

test("a refused plan rolls back and shows the reason", async () => {
  server.setRefusal("POST /plans", 409, { code: "gig_cancelled", message: "It was cancelled." });
  await openGig();

  await pressButton("Add to plans");

  expect(await screen.findByText("It was cancelled.")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Add to plans" })).toBeOnTheScreen();
});

test("a failed removal restores the plan", async () => {
  const gig = buildGigFixture(server);
  setPlannedGigs(server, [gig]);
  server.setRefusal("DELETE /plans/{gig_id}", 500, { code: "internal_error", message: "Failed." });
  await openGig(gig);

  await pressButton("In your plans");

  expect(await screen.findByText("Failed.")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "In your plans" })).toBeOnTheScreen();
});

test.each([
  ["Add to plans", "POST /plans"],
  ["Check in", "POST /checkins"],
  ["Follow Marlowe", "POST /follows"],
])("a guest's %s completes after sign-in", async (label, expectedRequest) => {
  const band = server.buildFixture("BandSummary", { name: "Marlowe" });
  await openGig({ hoursUntilStart: 0, band }, { token: null });

  await pressButton(label);
  await fillField("Email", "noor@example.com");
  await pressButton("Email me a code");
  await fillField("6-digit code", "042917");

  await waitFor(() => expect(server.getRequests(expectedRequest)).toHaveLength(1));
});

test("before the window, the disabled check-in says when it opens", async () => {
  await openGig({ hoursUntilStart: 2 });

  expect(screen.getByRole("button", { name: "Check in" })).toBeDisabled();
  expect(screen.getByText(/^Check-in opens/)).toBeOnTheScreen();
});

test("with location denied, the disabled check-in links to Settings", async () => {
  const location = createFakeLocation({ permission: "blocked" });
  await openGig({ hoursUntilStart: 0 }, { adapters: { location } });

  await pressButton("Settings");

  expect(screen.getByRole("button", { name: "Check in" })).toBeDisabled();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("an approximate location asks for a precise one, and a retry enables check-in", async () => {
  const position = { lat: 30.2753, lng: DOWNTOWN_AUSTIN.lng, accuracyMeters: 2000 };
  const location = createFakeLocation({ position });
  await openGig({ hoursUntilStart: 0 }, { adapters: { location } });
  await screen.findByText(/Turn on precise location/);

  location.getCurrentPosition = createFakeLocation().getCurrentPosition;
  await pressButton("Try again");

  await waitFor(() => expect(screen.getByRole("button", { name: "Check in" })).toBeEnabled());
});

test("a check-in celebrates a new rank with haptic feedback", async () => {
  const rank = { name: "Legend", minPoints: 200, next: null };
  server.setResponse("POST /checkins", { isNewRank: true, rank, newBadges: [] });
  await openGig({ hoursUntilStart: 0 });

  await pressButton("Check in");

  expect(await screen.findByText("Legend")).toBeOnTheScreen();
  await waitFor(() => expect(hapticsModule.notificationAsync).toHaveBeenCalledWith("success"));
});

test("a new badge gives its own haptic feedback, also after the first one fails", async () => {
  const newBadges = [server.buildFixture("AwardedBadge")];
  server.setResponse("POST /checkins", { isNewRank: false, newBadges });
  hapticsModule.notificationAsync.mockRejectedValue(new Error("Vibrator unavailable"));
  await openGig({ hoursUntilStart: 0 });

  await pressButton("Check in");

  await waitFor(() => expect(hapticsModule.impactAsync).toHaveBeenCalledWith("heavy"));
});
