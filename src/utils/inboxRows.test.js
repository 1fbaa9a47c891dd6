import { buildInboxRows } from "./inboxRows";

// Times without an offset are in the phone's time zone.
const NOW_MS = new Date("2027-05-14T00:20:00").getTime();

function listRowLabels(...phoneTimes) {
  const notifications = phoneTimes.map((time) => ({
    id: time,
    createdAt: new Date(time).toISOString(),
  }));
  return buildInboxRows(notifications, NOW_MS).map(
    (row) => row.sectionLabel ?? row.timeLabel.replace(/\s/g, " "),
  );
}

test("sections follow the phone's calendar days", () => {
  const labels = listRowLabels("2027-05-14T00:05", "2027-05-13T23:55", "2027-05-13T08:00");

  expect(labels).toEqual(["Today", "12:05 AM", "Yesterday", "11:55 PM", "8:00 AM"]);
});

test("an older row shows its date", () => {
  expect(listRowLabels("2027-05-12T21:00")).toEqual(["Earlier", "Wed, May 12 · 9:00 PM"]);
});

test("a section of another year names the year", () => {
  expect(listRowLabels("2026-12-30T21:00")[0]).toBe("December 2026");
});

test("a time ahead of the phone's clock counts as today", () => {
  expect(listRowLabels("2027-05-15T00:01")[0]).toBe("Today");
});
