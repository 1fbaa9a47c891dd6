import { screen, waitFor } from "@testing-library/react-native";
import { fillField, pressButton, pressControl } from "../support/interactions";
import { setPickedFile } from "../support/native/filePickers";
import { createAccount, createApi } from "../support/realAccounts";
import { createModerator, createVenue, submitClaim } from "../support/realVenues";
import { renderApp } from "../support/renderApp";
import { SAMPLE_PDF, SAMPLE_PHOTO } from "../support/sampleFiles";
import { setUpRealServer } from "../support/servers";

const server = setUpRealServer();
let claimant;

beforeEach(async () => {
  claimant = await createAccount(server);
});

async function submitNewVenue(name) {
  await renderApp({ token: claimant.token, path: "venue-search" });
  await fillField("Search venues", name);
  await pressButton("Add a new venue");
  await fillField("Address", "12 Cedar St");
  await fillField("Capacity", "1,200");
  await pressButton("Use my location");
  await screen.findByRole("radio", { name: /^Chicago time/, checked: true });
  await pressButton("Add venue");
}

async function openModerationList() {
  const venue = await createVenue(claimant);
  await submitClaim(claimant, venue);
  const moderator = await createModerator(server);
  const adapters = await renderApp({ token: moderator.token, path: "moderation/claims" });
  return { venue, adapters };
}

test("a user finds a venue and claims it with a document", async () => {
  await createVenue(await createAccount(server), { name: "Café Colibrí" });
  await renderApp({ token: claimant.token, path: "venue-search" });
  setPickedFile(SAMPLE_PDF);

  await fillField("Search venues", "cafe colibri");
  await pressButton(/Café Colibrí/);
  await pressButton("Choose a document");
  await screen.findByText(SAMPLE_PDF.name);
  await pressButton("Send claim");

  expect(await screen.findByText("Claim in review")).toBeOnTheScreen();
});

test("a new venue is stored as typed and leads to its claim", async () => {
  await submitNewVenue("Juniper Hall");

  await screen.findByText("Verify your venue");
  const { items } = await claimant.api.get("/me/venues");
  expect(items).toMatchObject([{ name: "Juniper Hall", address: "12 Cedar St", capacity: 1200 }]);
});

test("a nearby namesake can be claimed instead of creating a duplicate", async () => {
  await createVenue(await createAccount(server));
  await submitNewVenue("copper heron");
  await screen.findByText("Is it already listed?");

  await pressButton(/The Copper Heron/);

  await screen.findByText("Verify your venue");
  expect((await claimant.api.get("/venues?query=heron")).items).toHaveLength(1);
});

test("a venue is created after its namesake warning is confirmed", async () => {
  await createVenue(await createAccount(server));
  await submitNewVenue("copper heron");

  await pressButton("Mine is a different venue");

  await screen.findByText("Verify your venue");
  expect((await claimant.api.get("/venues?query=heron")).items).toHaveLength(2);
});

test("the editor saves gear from a pasted list and from the tiles", async () => {
  const venue = await createVenue(claimant, { gear: ["D.I."] });
  await renderApp({ token: claimant.token, path: `venue-editor/${venue.id}` });

  await fillField("Gear list", "- 4 x Wedges\n- drum kit");
  await pressButton("Add to gear");
  await pressButton("Remove drum kit");
  await pressButton("Choose gear");
  await pressControl("checkbox", "DI box");
  await pressControl("checkbox", "Subwoofer");
  await pressButton("Done");
  await pressButton("Save changes");

  await screen.findByText("Venue saved");
  expect((await claimant.api.get(`/venues/${venue.id}`)).gear).toEqual(["4 x Wedges", "Subwoofer"]);
});

test("a venue that was added by mistake can be deleted", async () => {
  const venue = await createVenue(claimant);
  await renderApp({ token: claimant.token, path: `venue-editor/${venue.id}` });

  await pressButton("Delete this venue");
  await pressButton("Delete venue");

  expect(await screen.findByRole("button", { name: "Claim your venue" })).toBeOnTheScreen();
});

test("a moderator's viewer gets a request that reads the proof", async () => {
  const { openDocument } = (await openModerationList()).adapters.documentViewer;

  await pressButton("Open proof");

  await waitFor(() => expect(openDocument).toHaveBeenCalled());
  const [{ uri, headers }] = openDocument.mock.lastCall;
  expect(uri).toMatch(/\/claims\/[\w-]+\/proof$/);
  expect(await createApi(server).get(uri, { headers })).toBe(SAMPLE_PDF.content.toString());
});

test("a moderator's approval verifies the venue", async () => {
  const { venue } = await openModerationList();

  await pressButton("Approve");
  await pressButton("Approve claim");

  await screen.findByText("No claims waiting");
  expect((await claimant.api.get(`/me/venues/${venue.id}`)).claimStatus).toBe("verified");
});

test("a moderator's rejection stores its reason", async () => {
  const { venue } = await openModerationList();

  await pressButton("Reject");
  await fillField("Reason", "The lease has expired.");
  await pressButton("Reject claim");

  await screen.findByText("No claims waiting");
  const { claim } = await claimant.api.get(`/me/venues/${venue.id}`);
  expect(claim).toMatchObject({ state: "rejected", reason: "The lease has expired." });
});

test("a rejected claim is resubmitted with a photo", async () => {
  const venue = await createVenue(claimant);
  const claim = await submitClaim(claimant, venue);
  const moderator = await createModerator(server);
  await moderator.api.post(`/moderation/claims/${claim.id}/reject`, { reason: "Too blurry." });
  await renderApp({ token: claimant.token, path: `venues/${venue.id}/claim` });
  await screen.findByText("Too blurry.");
  setPickedFile(SAMPLE_PHOTO);

  await pressButton("Take photo");
  await screen.findByText("photo.jpg");
  await pressButton("Send claim");

  expect(await screen.findByText("Claim in review")).toBeOnTheScreen();
});
