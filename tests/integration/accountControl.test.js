import { screen, waitFor } from "@testing-library/react-native";
import { fillField, pressButton, pressControl } from "../support/interactions";
import { createAccount, createApi } from "../support/realAccounts";
import { createNegotiation, createSignedAgreement, sendMessage } from "../support/realAgreements";
import { createBand, uploadTrack } from "../support/realBands";
import { publishGig } from "../support/realGigs";
import { createModerator } from "../support/realVenues";
import { renderApp } from "../support/renderApp";
import { setUpRealServer } from "../support/servers";

const server = setUpRealServer();
let fan;
let owner;
let band;

beforeEach(async () => {
  fan = await createAccount(server);
  owner = await createAccount(server, "Theo Marsh");
  band = await createBand(owner);
});

async function sendReport(reasonName) {
  await pressControl("radio", reasonName);
  await pressButton("Send report");
  await screen.findByText(/Report sent/);
}

async function listOpenReports() {
  const moderator = await createModerator(server);
  return (await moderator.api.get("/moderation/reports")).items;
}

function reportBand() {
  return fan.api.post("/reports", { targetType: "band", targetId: band.id, reason: "spam" });
}

async function openReportList() {
  await reportBand();
  const moderator = await createModerator(server);
  await renderApp({ token: moderator.token, path: "moderation/reports" });
}

test("sign-out revokes the token", async () => {
  await renderApp({ token: fan.token, path: "settings" });

  await pressButton(/Sign out/);

  await waitFor(() => expect(fan.api.get("/me")).rejects.toThrow("unauthenticated"));
});

test("the export reaches the share sheet as a JSON file", async () => {
  const { sharing } = await renderApp({ token: owner.token, path: "settings" });

  await pressButton(/Export my data/);

  await waitFor(() => expect(sharing.shareJson).toHaveBeenCalled());
  expect(JSON.parse(sharing.shareJson.mock.lastCall[0].json)).toMatchObject({
    account: { email: owner.user.email },
    records: { bands: [{ name: band.name }] },
  });
});

test("deleting an account leaves the venue a cancelled, anonymised agreement", async () => {
  const { bandAccount, venueAccount, agreement } = await createSignedAgreement(server);
  await renderApp({ token: bandAccount.token, path: "settings/delete-account" });

  await pressButton("Delete my account");
  await pressButton("Delete for good");

  await screen.findByText("Your account has been deleted");
  expect(await venueAccount.api.get(`/agreements/${agreement.id}`)).toMatchObject({
    state: "cancelled",
    band: { name: "Deleted band" },
  });
});

test("deleting a band closes its editor even with unsaved changes", async () => {
  await renderApp({ token: owner.token, path: `bands/${band.id}` });
  await pressButton("Edit band");
  await fillField("Biography", "Unsaved");

  await pressButton("Delete this band");
  await pressButton("Delete band");

  expect(await screen.findByRole("tab", { name: /Bookings/, selected: true })).toBeOnTheScreen();
  expect((await owner.api.get("/me/bands")).items).toEqual([]);
});

test("a reported gig reaches the moderators with its note", async () => {
  const gig = await publishGig(owner, band);
  await renderApp({ token: fan.token, path: `gigs/${gig.id}` });

  await pressButton("Report this gig");
  await fillField("Details", "The venue is closed that day.");
  await sendReport("Fake or misleading");

  expect(await listOpenReports()).toMatchObject([
    { targetId: gig.id, reason: "misleading", note: "The venue is closed that day." },
  ]);
});

test("a track is reported from its band's profile", async () => {
  const track = await uploadTrack(owner, band);
  await renderApp({ token: fan.token, path: `bands/${band.id}` });

  await pressButton("Report or block");
  await pressButton(/Report a track/);
  await pressButton(new RegExp(`^${track.title}`));
  await sendReport("Copyright");

  expect(await listOpenReports()).toMatchObject([{ targetType: "track", targetId: track.id }]);
});

test("a message is reported from its thread", async () => {
  const { bandAccount, venueAccount, application } = await createNegotiation(server);
  await sendMessage(server, venueAccount, application, "Pay to play");
  await renderApp({ token: bandAccount.token, path: `negotiations/${application.id}` });

  await pressButton("More options");
  await pressButton(/Report a message/);
  await pressButton(/Pay to play/);
  await sendReport("Spam or scam");

  expect(await listOpenReports()).toMatchObject([{ contentText: "Pay to play" }]);
});

test("blocking from a thread replaces the composer and stops the other party", async () => {
  const { bandAccount, venueAccount, application } = await createNegotiation(server);
  await renderApp({ token: bandAccount.token, path: `negotiations/${application.id}` });

  await pressButton("More options");
  await pressButton(/^Block/);
  await pressButton("Block them");

  expect(await screen.findByText("You blocked this venue.")).toBeOnTheScreen();
  await expect(sendMessage(server, venueAccount, application, "Hello?")).rejects.toThrow(
    "party_unavailable",
  );
});

test("a blocked band is unblocked from Settings", async () => {
  await fan.api.post("/blocks", { targetType: "band", targetId: band.id });
  await renderApp({ token: fan.token, path: "settings" });

  await pressButton(/Blocked/);
  await pressButton(`Unblock ${band.name}`);

  expect(await screen.findByText("Nobody is blocked")).toBeOnTheScreen();
});

test("a moderator takes a reported band down", async () => {
  await openReportList();

  await pressButton("Take action");
  await pressControl("switch", "Take it down");
  await pressButton("Uphold report");

  await screen.findByText("No reports waiting");
  await expect(createApi(server).get(`/bands/${band.id}`)).rejects.toThrow("not_found");
});

test("a moderator dismisses a report", async () => {
  await openReportList();

  await pressButton("Dismiss");
  await pressButton("Dismiss report");

  expect(await screen.findByText("No reports waiting")).toBeOnTheScreen();
});

test("a moderator lifts a suspension", async () => {
  const report = await reportBand();
  const moderator = await createModerator(server);
  await moderator.api.post(`/moderation/reports/${report.id}/uphold`, { actions: ["suspend"] });
  await renderApp({ token: moderator.token, path: "moderation/suspensions" });

  await pressButton("Lift the suspension of Theo Marsh");
  await pressButton("Lift suspension");

  expect(await screen.findByText("Nobody is suspended")).toBeOnTheScreen();
});
