import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { pressButton } from "../../../tests/support/interactions";
import { renderApp } from "../../../tests/support/renderApp";
import { setUpStubServer } from "../../../tests/support/servers";

const VENUE_ID = "5bb82081-a80c-4bd3-9be0-c6109e08f74d";
const server = setUpStubServer();

function openProfile(venueFields) {
  server.setResponse("GET /venues/{venue_id}", { id: VENUE_ID, capacity: 1200, ...venueFields });
  return renderApp({ path: `venues/${VENUE_ID}` });
}

test("a deep link shows the venue to a guest", async () => {
  await openProfile();

  expect(await screen.findByText("1,200 people")).toBeOnTheScreen();
});

test("a verified venue shows its reliability mark instead of a claim action", async () => {
  await openProfile({ verified: true, lateCancelCount: 1, agreementCount: 9 });

  expect(await screen.findByText("1 late cancellation")).toBeOnTheScreen();
  expect(screen.queryByText("Claim this venue")).not.toBeOnTheScreen();
});

test("a guest who claims the venue is asked to sign in", async () => {
  await openProfile({ verified: false });

  await pressButton("Claim this venue");

  expect(await screen.findByText("Email me a code")).toBeOnTheScreen();
});

test("the gear row opens the whole gear list", async () => {
  const gearEntries = Array.from({ length: 9 }, (_, index) => ({
    text: `Item ${index}`,
    name: `Item ${index}`,
    count: null,
    gearId: null,
  }));
  await openProfile({ gearEntries });

  await pressButton(/9 items/);

  expect(screen.getByText("Item 8")).toBeOnTheScreen();
});

test("Directions opens the maps app at the venue", async () => {
  await openProfile({ lat: 30.25, lng: -97.75 });

  await pressButton("Directions");

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining("30.250000,-97.750000"));
});

test("Share sends the venue's deep link", async () => {
  const { sharing } = await openProfile();

  await pressButton("Share");

  await waitFor(() => expect(sharing.shareLink).toHaveBeenCalled());
  expect(sharing.shareLink.mock.lastCall[0].url).toContain(`venues/${VENUE_ID}`);
});

test("a removed venue shows the server's reason", async () => {
  server.setRefusal("GET /venues/{venue_id}", 404, { code: "not_found", message: "No venue." });

  await renderApp({ path: `venues/${VENUE_ID}` });

  expect(await screen.findByText("No venue.")).toBeOnTheScreen();
});
