import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState, Linking } from "react-native";
import createFakePushService from "../../../dev/fakes/createFakePushService";
import { fakeSocketServer } from "../../../tests/support/fakeSocket";
import { pressButton, pressControl } from "../../../tests/support/interactions";
import { setNetworkConnected } from "../../../tests/support/network";
import { renderApp, waitForRealtimeConnection } from "../../../tests/support/renderApp";
import { setUpStubServer } from "../../../tests/support/servers";

const TITLE = "Cancelled: Paper Lanterns";
const GIG_ID = "7b0c2c0e-5d0f-4a55-9f43-0c1d3f6f8a11";
const ROW_NAME = new RegExp(`^Unread: ${TITLE}`);
const UNAUTHENTICATED_FRAME = { type: "error", code: "unauthenticated", message: "Sign in." };

const server = setUpStubServer();

function buildNotification() {
  const fields = { type: "gig_cancelled", title: TITLE, gigId: GIG_ID };
  return server.buildFixture("NotificationResponse", fields);
}

function setInbox(items) {
  server.setResponse("GET /notifications", { items });
  server.setResponse("GET /notifications/unread-count", { unreadCount: items.length });
}

async function launchApp({ path = "inbox", pushService = createFakePushService() } = {}) {
  await renderApp({ token: server.token, path, adapters: { pushService } });
  await waitForRealtimeConnection();
  return pushService;
}

async function openEmptyInbox(pushOptions) {
  setInbox([]);
  const pushService = await launchApp({ pushService: createFakePushService(pushOptions) });
  await screen.findByText("Nothing here yet");
  return pushService;
}

function replayNotification() {
  return fakeSocketServer.replayFrames({
    type: "notification.new",
    notification: buildNotification(),
  });
}

function emitAppStates(...appStates) {
  const calls = AppState.addEventListener.mock.calls.filter(([name]) => name === "change");
  for (const appState of appStates) act(() => calls.forEach(([, listener]) => listener(appState)));
}

function expectGigDetailToOpen() {
  return waitFor(() =>
    expect(server.getRequests("GET /gigs/{gig_id}")[0]?.params.gig_id).toBe(GIG_ID),
  );
}

beforeEach(() => AppState.addEventListener.mockClear());

describe("inbox", () => {
  test("a row opens the screen that it concerns", async () => {
    setInbox([buildNotification()]);
    await launchApp();

    await pressButton(ROW_NAME);

    await expectGigDetailToOpen();
  });

  test("opening a row marks it as read", async () => {
    setInbox([buildNotification()]);
    await launchApp();

    await pressButton(ROW_NAME);

    await waitFor(() =>
      expect(server.getRequests("POST /notifications/{notification_id}/read")).toHaveLength(1),
    );
  });

  test("the link in an email opens the screen that it concerns", async () => {
    const notification = buildNotification();
    server.setResponse("POST /notifications/{notification_id}/read", notification);

    await launchApp({ path: `inbox?notificationId=${notification.id}` });

    await expectGigDetailToOpen();
  });

  test("Mark all as read clears the unread count", async () => {
    server.setResponse("GET /notifications/unread-count", () => ({
      unreadCount: server.getRequests("POST /notifications/read-all").length ? 0 : 3,
    }));
    await launchApp();
    await screen.findByText("3 unread");

    await pressButton("Mark all as read");

    await waitFor(() => expect(screen.queryByText("3 unread")).not.toBeOnTheScreen());
  });

  test("the email switch saves the setting", async () => {
    server.setResponse("GET /me", { emailNotificationsEnabled: true });
    await openEmptyInbox();
    await pressButton("Notification settings");

    await pressControl("switch", "Email me");

    await waitFor(() =>
      expect(server.getRequests("PATCH /me")[0]?.body).toEqual({
        emailNotificationsEnabled: false,
      }),
    );
  });

  test("Turn on requests the notification permission", async () => {
    await openEmptyInbox();
    await pressButton("Notification settings");

    await pressButton("Turn on");

    expect(await screen.findByText("On")).toBeOnTheScreen();
  });

  test("a blocked permission leads to the phone's settings", async () => {
    Linking.openSettings.mockResolvedValue();
    await openEmptyInbox({ permission: "blocked" });
    await pressButton("Notification settings");

    await pressButton("Settings");

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe("refetching", () => {
  test.each([
    ["a notification", replayNotification],
    ["a resync frame", () => fakeSocketServer.replayFrames({ type: "resync" })],
    ["airplane mode", () => [false, true].forEach((value) => setNetworkConnected(value))],
    ["a lost socket", () => [false, true].forEach((value) => fakeSocketServer.setAvailable(value))],
    ["a return to the foreground", () => emitAppStates("background", "active")],
  ])("the inbox is refetched after %s", async (description, causeEvent) => {
    await openEmptyInbox();
    setInbox([buildNotification()]);

    await causeEvent();

    expect(await screen.findByRole("button", { name: ROW_NAME })).toBeOnTheScreen();
  });

  test("a return to the foreground replaces the socket", async () => {
    await openEmptyInbox();

    emitAppStates("background", "active");

    await waitFor(() => expect(fakeSocketServer.connectionUrls).toHaveLength(2));
  });
});

describe("push", () => {
  test("launch registers the session without a permission prompt", async () => {
    const pushService = await openEmptyInbox();

    expect(pushService).toMatchObject({ registeredTokens: [expect.any(String)], promptCount: 0 });
  });

  test("a press on a presented push opens the screen that it concerns", async () => {
    await openEmptyInbox({ permission: "granted" });
    await replayNotification();

    await pressButton("Open");

    await expectGigDetailToOpen();
  });

  test("a press that launches the app opens the screen that it concerns", async () => {
    const pushService = createFakePushService();
    pushService.onNotificationPress = (listener) => {
      listener(buildNotification());
      return () => {};
    };

    await launchApp({ path: "plans", pushService });

    await expectGigDetailToOpen();
  });

  test("without permission a push shows as a toast", async () => {
    await openEmptyInbox({ permission: "blocked" });

    await replayNotification();

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  });

  test("a revoked session signs the user out", async () => {
    await openEmptyInbox();

    await fakeSocketServer.replayFrames(UNAUTHENTICATED_FRAME);

    expect(await screen.findByText("Sign in to continue")).toBeOnTheScreen();
  });

  test("the end of a session dismisses its presented pushes", async () => {
    const pushService = await openEmptyInbox({ permission: "granted" });
    await replayNotification();
    expect(pushService.presentedNotifications).toHaveLength(1);

    await fakeSocketServer.replayFrames(UNAUTHENTICATED_FRAME);

    expect(pushService.presentedNotifications).toEqual([]);
  });
});
