import { randomUUID } from "node:crypto";
import { screen, waitFor } from "@testing-library/react-native";
import { buildAgreement, buildProposal } from "../../../tests/support/agreementFixtures";
import { fakeSocketServer } from "../../../tests/support/fakeSocket";
import { fillField, pickDate, pressBack, pressButton } from "../../../tests/support/interactions";
import { hapticsModule } from "../../../tests/support/native/haptics";
import { renderApp, restartApp } from "../../../tests/support/renderApp";
import { setUpStubServer } from "../../../tests/support/servers";

const APPLICATION_ID = randomUUID();
const TIMELINE_ROUTE = "GET /applications/{application_id}/timeline";
const SIGN_ROUTE = "POST /agreements/{agreement_id}/sign";
const server = setUpStubServer();

function buildEntry(fields) {
  const { sequenceNumber } = fields.message ?? fields.proposal;
  return server.buildFixture("TimelineEntry", { sequenceNumber, ...fields });
}

function buildMessage(sequenceNumber, overrides) {
  const ids = { applicationId: APPLICATION_ID, clientMessageId: randomUUID() };
  return server.buildFixture("MessageResponse", { ...ids, sequenceNumber, ...overrides });
}

function setApplication({ latestProposal = buildProposal(server), ...overrides } = {}) {
  const application = { id: APPLICATION_ID, agreement: buildAgreement(server), latestProposal };
  server.setResponse("GET /applications/{application_id}", { ...application, ...overrides });
  server.setResponse(TIMELINE_ROUTE, { items: [buildEntry({ proposal: latestProposal })] });
}

function openThread() {
  return renderApp({ token: server.token, path: `negotiations/${APPLICATION_ID}` });
}

const { getSentMessages } = fakeSocketServer;

/** Sends a message from the composer, and returns its frame. */
async function submitMessage() {
  await fillField("Message", "Load-in at six?");
  await pressButton("Send");
  await waitFor(() => expect(getSentMessages()).toHaveLength(1));
  return getSentMessages()[0];
}

beforeEach(() => setApplication());

test("the proposal card shows the previous value of changed terms only", async () => {
  const previousTerms = server.buildFixture("ProposalTerms", {
    fee: "500.00",
    cancelNoticeDays: 7,
  });
  setApplication({
    latestProposal: buildProposal(server, { version: 2, fee: "475.00", previousTerms }),
  });

  await openThread();

  expect(await screen.findByText("$475")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^was /)).toHaveTextContent("$500");
});

test("a counter-proposal sends the typed fee and the venue's wall-clock time", async () => {
  await openThread();
  await pressButton("Counter");
  await fillField("Fee", "275,50");
  await pickDate("Date", "2030-06-01");

  await pressButton("Send proposal");

  await screen.findByText(/^Proposal sent/);
  expect(server.getRequests("POST /proposals")).toMatchObject([
    { body: { fee: "275.50", dateLocal: "2030-06-01T21:00:00", cancelNoticeDays: 7 } },
  ]);
});

test("digits from an Arabic keypad are sent as numbers", async () => {
  await openThread();
  await pressButton("Counter");
  await fillField("Fee", "٢٧٥٫٥٠");
  await fillField("Cancellation notice", "١٤");

  await pressButton("Send proposal");

  await screen.findByText(/^Proposal sent/);
  const [{ body }] = server.getRequests("POST /proposals");
  expect(body).toMatchObject({ fee: "275.50", cancelNoticeDays: 14 });
});

test("back asks before closing an edited sheet, and back again closes only the question", async () => {
  await openThread();
  await pressButton("Counter");
  await fillField("Fee", "275");
  await pressBack();
  await screen.findByText("Discard your changes?");

  await pressBack();

  expect(await screen.findByLabelText("Fee")).toHaveDisplayValue("275");
});

test("a signature gives haptic feedback", async () => {
  await openThread();
  await pressButton("Accept and sign");

  await pressButton("Sign");

  await waitFor(() => expect(hapticsModule.notificationAsync).toHaveBeenCalledWith("success"));
});

test("signing without a connection keeps the confirmation open with a retry message", async () => {
  await openThread();
  await pressButton("Accept and sign");
  server.setSwitches({ isUnreachable: true });

  await pressButton("Sign");

  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Sign" })).toBeEnabled();
});

test("a refused signature shows the server's reason", async () => {
  server.setRefusal(SIGN_ROUTE, 409, { code: "band_double_booked", message: "Already booked." });
  await openThread();
  await pressButton("Accept and sign");

  await pressButton("Sign");

  expect(await screen.findByText("Already booked.")).toBeOnTheScreen();
});

test("a message over the limit names the limit and cannot be sent", async () => {
  await openThread();

  await fillField("Message", "🎸".repeat(2001));

  expect(screen.getByText("The limit is 2,000 characters. Remove 1 character.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

describe("a refused message", () => {
  let frame;

  beforeEach(async () => {
    await openThread();
    frame = await submitMessage();
    const refusal = { ...frame, type: "error", code: "forbidden", message: "Refused." };
    await fakeSocketServer.replayFrames(refusal);
  });

  test("shows its reason", () => {
    expect(screen.getByText("Refused.")).toBeOnTheScreen();
  });

  test("is resent under the same id by Retry", async () => {
    await pressButton("Retry");

    expect(getSentMessages()).toEqual([frame, frame]);
  });
});

test("an unsent message outlives an expired token and goes out after the next sign-in", async () => {
  await openThread();
  const frame = await submitMessage();
  await fakeSocketServer.replayFrames({ type: "error", code: "unauthenticated" });
  await screen.findByRole("button", { name: "Sign in" });

  await restartApp({ token: server.token });

  await waitFor(() => expect(getSentMessages()).toEqual([frame, frame]));
});

test("a gap in sequence numbers fetches the missing entries", async () => {
  const messages = [buildMessage(3, { body: "Latest" }), buildMessage(2, { body: "Missed" })];
  await openThread();
  await screen.findByLabelText("Message");
  server.setResponse(TIMELINE_ROUTE, { items: messages.map((message) => buildEntry({ message })) });

  await fakeSocketServer.replayFrames({ type: "message.new", message: messages[0] });

  expect(await screen.findByText("Missed")).toBeOnTheScreen();
});

test("reaching the start of the timeline loads the earlier page", async () => {
  server.setResponse(TIMELINE_ROUTE, ({ query }) =>
    query.cursor
      ? { items: [buildEntry({ message: buildMessage(2, { body: "Earlier" }) })] }
      : { items: [buildEntry({ message: buildMessage(3) })], nextCursor: "earlier" },
  );

  await openThread();

  expect(await screen.findByText("Earlier")).toBeOnTheScreen();
});

test("a removed message shows a placeholder", async () => {
  const message = buildMessage(2, { body: "", removedAt: "2030-05-18T02:00:00Z" });
  server.setResponse(TIMELINE_ROUTE, { items: [buildEntry({ message })] });

  await openThread();

  expect(await screen.findByText("This message was removed.")).toBeOnTheScreen();
});

test("a closed negotiation gives its reason instead of the composer", async () => {
  const agreement = buildAgreement(server, { state: "cancelled", allowedActions: [] });
  setApplication({ agreement, closureReason: "slot_filled" });

  await openThread();

  expect(await screen.findByText("Another band was booked for this date.")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message")).not.toBeOnTheScreen();
});

test("a thread with an unavailable party says so instead of the composer", async () => {
  const fields = { state: "active", allowedActions: ["cancel"], unavailableParties: ["venue"] };
  setApplication({ agreement: buildAgreement(server, fields), closureReason: null });

  await openThread();

  expect(await screen.findByText(/the venue is no longer available/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message")).not.toBeOnTheScreen();
});

test("the menu does not link to a hidden profile", async () => {
  const venue = server.buildFixture("VenueSummary", { isHidden: true });
  setApplication({ agreement: buildAgreement(server, { venue }) });
  await openThread();

  await pressButton("More options");

  expect(await screen.findByText("Terms, signatures and PDF")).toBeOnTheScreen();
  expect(screen.queryByText("Venue profile")).not.toBeOnTheScreen();
});

test("a failed timeline load can be retried", async () => {
  server.setRefusal(TIMELINE_ROUTE, 429, { code: "rate_limited", message: "Not now." });
  await openThread();
  await screen.findByText("Not now.");
  setApplication();

  await pressButton("Try again");

  expect(await screen.findByLabelText("Message")).toBeOnTheScreen();
});
