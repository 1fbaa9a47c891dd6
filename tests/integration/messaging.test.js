import { screen, waitFor } from "@testing-library/react-native";
import { fillField, pressButton } from "../support/interactions";
import { setNetworkConnected } from "../support/network";
import { createNegotiation, listMessageBodies, sendMessage } from "../support/realAgreements";
import { dropIncomingFrames } from "../support/realSocket";
import { renderApp, restartApp } from "../support/renderApp";
import { setUpRealServer } from "../support/servers";

const server = setUpRealServer();
let application, bandAccount, venueAccount, launchOptions;

beforeEach(async () => {
  ({ application, bandAccount, venueAccount } = await createNegotiation(server));
  launchOptions = { token: bandAccount.token, path: `negotiations/${application.id}` };
  await renderApp(launchOptions);
  await screen.findByLabelText("Message");
});

async function submitMessage(text) {
  await fillField("Message", text);
  await pressButton("Send");
}

function waitForStoredBodies(expectedBodies) {
  return waitFor(async () =>
    expect(await listMessageBodies(venueAccount, application)).toEqual(expectedBodies),
  );
}

function waitForEmptyOutbox() {
  const countUnsentRows = () => screen.queryAllByText(/^(Sending|Waiting for|Not sent)/).length;
  return waitFor(() => expect(countUnsentRows()).toBe(0));
}

test("acceptance check 12: a message sent in airplane mode is delivered on reconnection", async () => {
  setNetworkConnected(false);
  await submitMessage("Load-in at six?");
  await screen.findByText("Waiting for connection");
  expect(await listMessageBodies(venueAccount, application)).toEqual([]);

  setNetworkConnected(true);

  await waitForStoredBodies(["Load-in at six?"]);
  await waitForEmptyOutbox();
  expect(screen.getByText("Load-in at six?")).toBeOnTheScreen();
});

test("queued messages go out in order after a restart, with the thread closed", async () => {
  setNetworkConnected(false);
  await submitMessage("one");
  await submitMessage("two");
  await restartApp({ token: bandAccount.token, path: "profile" });

  setNetworkConnected(true);

  await waitForStoredBodies(["one", "two"]);
});

test("a lost acknowledgement and a restart neither lose nor duplicate a message", async () => {
  dropIncomingFrames((frame) => frame.type === "message.new");
  await submitMessage("Load-in at six?");
  await waitForStoredBodies(["Load-in at six?"]);
  await sendMessage(server, venueAccount, application, "Six works.");

  dropIncomingFrames(null);
  await restartApp(launchOptions);
  await submitMessage("ok");
  await submitMessage("ok");

  await waitForEmptyOutbox();
  await waitForStoredBodies(["Load-in at six?", "Six works.", "ok", "ok"]);
  expect(screen.getAllByText("Load-in at six?")).toHaveLength(1);
  expect(screen.getAllByText("Six works.")).toHaveLength(1);
  expect(screen.getAllByText("ok")).toHaveLength(2);
});

test("a draft survives a restart", async () => {
  await fillField("Message", "Load-in at");

  await restartApp(launchOptions);

  expect(await screen.findByLabelText("Message")).toHaveDisplayValue("Load-in at");
});

test("a reply that arrived while offline appears on reconnection", async () => {
  setNetworkConnected(false);
  await sendMessage(server, venueAccount, application, "Six works.");

  setNetworkConnected(true);

  expect(await screen.findByText("Six works.")).toBeOnTheScreen();
});

test("a reply in the open thread is marked read", async () => {
  await sendMessage(server, venueAccount, application, "Six works.");

  await screen.findByText("Six works.");
  await waitFor(async () =>
    expect((await bandAccount.api.get(`/applications/${application.id}`)).unreadCount).toBe(0),
  );
});
