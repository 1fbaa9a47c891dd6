import { screen, waitFor } from "@testing-library/react-native";
import createFakePushService from "../../dev/fakes/createFakePushService";
import { pressButton } from "../support/interactions";
import { createAccount } from "../support/realAccounts";
import { createNegotiation, sendMessage } from "../support/realAgreements";
import { createBand } from "../support/realBands";
import { publishGig } from "../support/realGigs";
import { renderApp, waitForRealtimeConnection } from "../support/renderApp";
import { setUpRealServer } from "../support/servers";

const server = setUpRealServer();

async function planGig() {
  const [fan, musician] = await Promise.all([createAccount(server), createAccount(server)]);
  const gig = await publishGig(musician, await createBand(musician));
  await fan.api.post("/plans", { gigId: gig.id });
  return { fan, cancelGig: () => musician.api.post(`/gigs/${gig.id}/cancel`) };
}

async function launchConnectedApp({ token }, path) {
  const pushService = createFakePushService({ permission: "granted" });
  await renderApp({ token, path, adapters: { pushService } });
  await waitForRealtimeConnection();
  return pushService;
}

test("a cancellation reaches the badge and the inbox of an open app", async () => {
  const { fan, cancelGig } = await planGig();
  await launchConnectedApp(fan, "plans");

  await cancelGig();

  await pressButton("Inbox, 1 unread");
  expect(await screen.findByRole("button", { name: /^Unread: Cancelled/ })).toBeOnTheScreen();
});

test("a cancellation reaches a closed app through the link in its email", async () => {
  const { fan, cancelGig } = await planGig();
  await cancelGig();
  await waitFor(() => expect(server.getEmails(fan.user.email).at(-1).subject).toMatch(/Cancelled/));
  const [, path] = server
    .getEmails(fan.user.email)
    .at(-1)
    .text.match(/earshot:\/\/(\S+)/);

  await renderApp({ token: fan.token, path });

  expect(await screen.findByText("$12 at the door")).toBeOnTheScreen();
});

test("a message in the open thread presents no push", async () => {
  const { bandAccount, venueAccount, application } = await createNegotiation(server);
  const pushService = await launchConnectedApp(bandAccount, `negotiations/${application.id}`);

  await sendMessage(server, venueAccount, application, "Load-in at six?");

  await waitFor(() => expect(pushService.sentNotifications).toHaveLength(1));
  expect(pushService.presentedNotifications).toEqual([]);
});

test("revoking the session signs an open app out", async () => {
  const account = await createAccount(server);
  await launchConnectedApp(account, "inbox");
  await screen.findByText("Nothing here yet");

  await account.api.post("/auth/sign-out");

  expect(await screen.findByText("Sign in to continue")).toBeOnTheScreen();
});
