import { screen, waitFor } from "@testing-library/react-native";
import {
  fillField,
  pickDate,
  pressButton,
  pressControl,
} from "../../../tests/support/interactions";
import { renderApp, restartApp } from "../../../tests/support/renderApp";
import { setUpStubServer } from "../../../tests/support/servers";

const FAILURE = { code: "internal_error", message: "Something went wrong." };

const server = setUpStubServer();

beforeEach(() => {
  const band = server.buildFixture("OwnedBand", {
    id: "band-id",
    name: "Paper Lanterns",
    minFee: "300.00",
    radiusKm: 50,
  });
  const venue = server.buildFixture("ManagedVenue", {
    id: "venue-id",
    name: "The Copper Heron",
    claimStatus: "verified",
    allowedActions: ["publish_slot"],
  });
  server.setResponse("GET /me", { roles: ["audience", "band", "venue"] });
  server.setResponse("GET /me/bands", { items: [band] });
  server.setResponse("GET /me/venues", { items: [venue] });
  server.setResponse("GET /me/venues/{venue_id}", venue);
  server.setResponse("GET /me/unanswered-counts", { counts: {} });
  setOffer({});
});

function setOffer(fields) {
  const defaults = { isOwnVenue: false, isOtherCurrency: false };
  server.setResponse("GET /offers", {
    items: [server.buildFixture("Offer", { ...defaults, ...fields })],
  });
}

function openSignedIn(path = "bookings") {
  return renderApp({ token: server.token, path });
}

test("a guest who starts a set-up is asked to sign in", async () => {
  await renderApp({ path: "bookings" });

  await pressButton("Set up your band");

  expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
});

test("a user whose roles are off can turn one back on", async () => {
  server.setResponse("GET /me", { roles: ["audience"] });
  await openSignedIn();

  await pressButton("Turn band tools on");

  await waitFor(() => expect(server.getRequests("PATCH /me")[0].body).toEqual({ roles: ["band"] }));
});

test("a role with no profile leads from Profile to its set-up", async () => {
  server.setResponse("GET /me/venues", { items: [] });
  await openSignedIn("profile");

  await pressButton(/^Claim your venue/);

  expect(await screen.findByLabelText("Search venues")).toBeOnTheScreen();
});

test("the switcher offers no editor for a venue that the user cannot edit", async () => {
  await openSignedIn("bookings?venueId=venue-id");

  await pressButton("The Copper Heron, switch or edit");

  await screen.findByText("View public profile");
  expect(screen.queryByText("Edit venue")).not.toBeOnTheScreen();
});

test("the selected profile survives a restart", async () => {
  const adapters = await openSignedIn();
  await pressButton("Paper Lanterns, switch or edit");
  await pressControl("radio", /The Copper Heron/);

  await restartApp({ adapters, path: "bookings" });

  expect(await screen.findByText("The Copper Heron")).toBeOnTheScreen();
});

test("the tab's badge adds up the counts of every profile", async () => {
  server.setResponse("GET /me/unanswered-counts", { counts: { "band-id": 2, "venue-id": 3 } });

  await openSignedIn();

  expect(await screen.findByRole("tab", { name: /Bookings.*5/ })).toBeOnTheScreen();
});

test("an empty inbox shows the band's matching settings", async () => {
  server.setResponse("GET /offers", { items: [] });

  await openSignedIn();

  expect(await screen.findByText("Within 50 km")).toBeOnTheScreen();
  expect(screen.getByText("$300 or more")).toBeOnTheScreen();
});

test("an inbox that failed to load can be retried", async () => {
  server.setRefusal("GET /offers", 500, FAILURE);
  await openSignedIn();
  await screen.findByText(FAILURE.message);
  setOffer({});

  await pressButton("Try again");

  expect(await screen.findByRole("button", { name: "Apply" })).toBeOnTheScreen();
});

test("an offer at the owner's venue cannot be applied for", async () => {
  setOffer({ isOwnVenue: true });

  await openSignedIn();

  expect(await screen.findByRole("button", { name: "Publish own gig" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Apply" })).not.toBeOnTheScreen();
});

test("an offer warns of a gig on the same day", async () => {
  setOffer({ sameDayGig: server.buildFixture("SameDayGig", { placeName: "Lantern Yard" }) });

  await openSignedIn();

  expect(await screen.findByText("9:00 PM at Lantern Yard")).toBeOnTheScreen();
});

test("an application still opens the venue's note", async () => {
  const slot = server.buildFixture("SlotResponse", { note: "Load-in is at 6." });
  server.setResponse("GET /applications", {
    items: [server.buildFixture("ApplicationResponse", { slot })],
  });
  await openSignedIn("bookings?segment=applied");

  await pressButton(/Details and rider/);

  expect(await screen.findByText("Load-in is at 6.")).toBeOnTheScreen();
});

test("a refused application shows the reason and keeps the note", async () => {
  server.setRefusal("POST /applications", 409, { code: "slot_filled", message: "It is filled." });
  await openSignedIn();
  await pressButton("Apply");
  await fillField("Note (optional)", "We bring our own amp.");

  await pressButton("Send application");

  expect(await screen.findByText("It is filled.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Note (optional)")).toHaveDisplayValue("We bring our own amp.");
});

test("the application form shows terms that changed after the offer loaded", async () => {
  server.setResponse("GET /slots/{slot_id}", { feeOffered: "320.00" });
  await openSignedIn();

  await pressButton("Apply");

  expect(await screen.findByText(/minutes · \$320/)).toBeOnTheScreen();
});

test("the slot form counts the bands that match the chosen styles", async () => {
  server.setResponse("GET /venues/{venue_id}/match-count", ({ query }) => ({
    bandCount: query.style === "jazz" ? 12 : 0,
  }));
  await openSignedIn("venues/venue-id/slot-editor");

  await pressControl("checkbox", "Jazz");

  expect(await screen.findByText("12 bands match by style and area")).toBeOnTheScreen();
});

test("a retry of a failed publication repeats its request id", async () => {
  server.setRefusal("POST /slots", 500, FAILURE);
  await openSignedIn("venues/venue-id/slot-editor");
  await pickDate("Date", "2037-05-01");
  await pressControl("checkbox", "Jazz");
  await fillField("Fee offered", "350");
  await pressButton("Publish slot");
  await screen.findByText(FAILURE.message);

  await pressButton("Publish slot");

  await waitFor(() => expect(server.getRequests("POST /slots")).toHaveLength(2));
  const [firstId, secondId] = server
    .getRequests("POST /slots")
    .map(({ body }) => body.clientRequestId);
  expect(firstId).toEqual(expect.any(String));
  expect(secondId).toBe(firstId);
});

test("the applications table shows a negotiated fee beside the asking fee", async () => {
  const agreement = server.buildFixture("AgreementResponse", { fee: "360.00" });
  server.setResponse("GET /slots/{slot_id}/applications", {
    items: [server.buildFixture("ComparedApplication", { askingFee: "400.00", agreement })],
  });

  await openSignedIn("slots/slot-id");

  expect(await screen.findByText("Negotiated to $360")).toBeOnTheScreen();
});

test("a second press on a column reverses the applications table", async () => {
  const key = "GET /slots/{slot_id}/applications";
  await openSignedIn("slots/slot-id");

  await pressButton("Sort by asking fee");
  await pressButton("Sorted by asking fee, ascending");

  await waitFor(() =>
    expect(server.getRequests(key).map(({ query }) => query)).toContainEqual({
      sort: "askingFee",
      descending: "true",
    }),
  );
});
