import { screen, waitFor } from "@testing-library/react-native";
import { TextInput } from "react-native";
import createFakeLocation from "../../dev/fakes/createFakeLocation";
import { fillField, pickDate, pressButton, pressControl } from "../support/interactions";
import { createAccount, createApi } from "../support/realAccounts";
import { createBand } from "../support/realBands";
import { publishGig } from "../support/realGigs";
import { createVenue, createVerifiedVenue } from "../support/realVenues";
import { renderApp } from "../support/renderApp";
import { setUpRealServer } from "../support/servers";

const MADRID = { lat: 40.4168, lng: -3.7038, accuracyMeters: 10 };
const LONDON = { lat: 51.5072, lng: -0.1276, accuracyMeters: 10 };

const server = setUpRealServer();
let bandOwner;
let band;

beforeEach(async () => {
  bandOwner = await createAccount(server);
  band = await createBand(bandOwner);
});

function openGigEditor(position) {
  const adapters = { location: createFakeLocation({ position }) };
  return renderApp({ token: bandOwner.token, path: `bands/${band.id}/gig-editor`, adapters });
}

async function submitStart(date, time) {
  await pickDate("Date", date);
  await pickDate("Start time", time);
  await pressButton("Publish gig");
}

async function enterCurrentPosition(placeName) {
  await pressControl("tab", "Somewhere else");
  await fillField("Place name", placeName);
  await pressButton("Use my location");
  await screen.findByRole("radio", { name: / time \(UTC/, checked: true });
}

async function openGigList(account) {
  await renderApp({ token: account.token, path: "bookings" });
  await pressControl("tab", "Gigs");
}

async function listPublicGigs() {
  return (await createApi(server).get(`/bands/${band.id}/gigs`)).items;
}

test("a band publishes a gig at an existing venue after switching back from Somewhere else", async () => {
  const venue = await createVenue(await createAccount(server));
  await openGigEditor();

  await pressControl("tab", "Somewhere else");
  await pressControl("tab", "At a venue");
  await pressButton("Venue");
  await pressButton(/The Copper Heron/);
  await pressControl("radio", "Rock");
  await fillField("Price for the audience", "Free entry");
  await submitStart("2038-07-17", "21:00");

  await screen.findByText("Your gig is on the map");
  expect(await listPublicGigs()).toMatchObject([
    { venueId: venue.id, style: "rock", priceNote: "Free entry", source: "band" },
  ]);
});

test("an empty form for an unlisted place focuses the place name, its first field", async () => {
  await openGigEditor();
  await pressControl("tab", "Somewhere else");

  await pressButton("Publish gig");

  await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalled());
  expect(TextInput.prototype.focus.mock.contexts[0].props["aria-label"]).toBe("Place name");
});

test("a typed time takes the zone of the place, not of the phone", async () => {
  await openGigEditor(MADRID);

  await enterCurrentPosition("Plaza del Mirlo");
  await submitStart("2038-07-17", "21:00");

  await screen.findByText("Your gig is on the map");
  expect(await listPublicGigs()).toMatchObject([
    { startsAt: "2038-07-17T19:00:00Z", startsAtLocal: "2038-07-17T21:00:00" },
  ]);
});

test("a time that a clock change skips is refused with the reason", async () => {
  await openGigEditor(LONDON);

  await enterCurrentPosition("Wren Court");
  await submitStart("2038-03-28", "01:30");

  expect(await screen.findByText(/The clocks go forward/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Place name")).toHaveDisplayValue("Wren Court");
});

test("the confirmation opens the published gig", async () => {
  await openGigEditor(MADRID);
  await enterCurrentPosition("Plaza del Mirlo");
  await submitStart("2038-07-17", "21:00");

  await pressButton("View");

  expect(await screen.findByText("Listed by the band")).toBeOnTheScreen();
});

test("a band edits the time of its gig", async () => {
  await publishGig(bandOwner, band, { startsAtLocal: "2038-07-17T21:00:00" });
  await openGigList(bandOwner);

  await pressButton("Edit");
  await pickDate("Start time", "22:15");
  await pressButton("Save changes");

  await screen.findByText("Gig saved");
  expect(await listPublicGigs()).toMatchObject([{ startsAtLocal: "2038-07-17T22:15:00" }]);
});

test("a band cancels its gig", async () => {
  await publishGig(bandOwner, band);
  await openGigList(bandOwner);

  await pressButton("Cancel gig");
  await pressButton("Cancel the gig");

  await screen.findByText("Cancelled");
  expect(await listPublicGigs()).toEqual([]);
});

test("a verified venue's owner removes a gig that a band listed there", async () => {
  const venueOwner = await createAccount(server);
  const venue = await createVerifiedVenue(server, venueOwner);
  await publishGig(bandOwner, band, { venueId: venue.id });
  await openGigList(venueOwner);

  await pressButton("Remove");
  await pressButton("Remove the gig");

  await screen.findByText("Cancelled");
  expect(await listPublicGigs()).toEqual([]);
});
