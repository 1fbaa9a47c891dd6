import { buildTimelineRows } from "./timelineRows";

const CONTEXT = { userId: "viewer", unsentMessages: [], latestProposal: { version: 2 } };

function buildMessageEntry(body, sentAt = "2030-05-01T12:00:00") {
  const sequenceNumber = ["one", "two", "three"].indexOf(body) + 1;
  return { sequenceNumber, message: { senderId: "viewer", clientMessageId: body, body, sentAt } };
}

function describeRows(rows) {
  return rows.map(({ type, date, message }) => date ?? message?.body ?? type);
}

test("rows are oldest first, under a heading for each day on the phone", () => {
  const entries = [
    buildMessageEntry("three", "2030-05-02T00:01:00"),
    buildMessageEntry("two", "2030-05-01T23:59:00"),
    buildMessageEntry("one"),
  ];

  const rows = buildTimelineRows(entries, CONTEXT);

  expect(describeRows(rows)).toEqual(["2030-05-01", "one", "two", "2030-05-02", "three"]);
});

test("a partly loaded thread does not start with a heading", () => {
  expect(describeRows(buildTimelineRows([buildMessageEntry("two")], CONTEXT))).toEqual(["two"]);
});

test("a stored message that is still in the outbox has one row", () => {
  const unsentMessages = ["one", "two"].map((body) => ({ clientMessageId: body, body }));

  const rows = buildTimelineRows([buildMessageEntry("one")], { ...CONTEXT, unsentMessages });

  expect(describeRows(rows)).toEqual(["2030-05-01", "one", "two"]);
});

test("only the application's latest proposal is a card", () => {
  const entries = [3, 2, 1].map((version) => ({
    sequenceNumber: version,
    proposal: { version, createdAt: "2030-05-01T12:00:00" },
  }));

  const rows = buildTimelineRows(entries, CONTEXT);

  expect(describeRows(rows)).toEqual(["2030-05-01", "replacedProposal", "latestProposal"]);
});
