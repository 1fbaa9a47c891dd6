import { screen } from "@testing-library/react-native";
import { fillField, pickDate, pressButton, pressControl } from "../support/interactions";
import { createAccount } from "../support/realAccounts";
import { createBand } from "../support/realBands";
import { applyForSlot, getFutureDate, publishSlot } from "../support/realSlots";
import { createVenue, createVerifiedVenue, submitClaim } from "../support/realVenues";
import { renderApp } from "../support/renderApp";
import { setUpRealServer } from "../support/servers";

const server = setUpRealServer();
let owner;

beforeEach(async () => {
  owner = await createAccount(server);
});

test("acceptance check 7: with a claim pending, Publish slot is disabled", async () => {
  await submitClaim(owner, await createVenue(owner));

  await renderApp({ token: owner.token, path: "bookings" });

  expect(await screen.findByRole("button", { name: "Publish slot" })).toBeDisabled();
  expect(screen.getByText(/Only a verified owner can publish slots/)).toBeOnTheScreen();
});

describe("a verified venue", () => {
  let venue;

  beforeEach(async () => {
    venue = await createVerifiedVenue(server, owner);
  });

  async function listSlots() {
    return (await owner.api.get(`/venues/${venue.id}/slots`)).items;
  }

  async function openSlotWithApplication() {
    const slot = await publishSlot(owner, venue);
    const bandOwner = await createAccount(server);
    await applyForSlot(bandOwner, await createBand(bandOwner), slot);
    await renderApp({ token: owner.token, path: `slots/${slot.id}` });
  }

  test("publishes a weekly series", async () => {
    const dates = [21, 28, 35].map(getFutureDate);
    await renderApp({ token: owner.token, path: "bookings" });
    await pressButton("Publish slot");

    await pickDate("Date", dates[0]);
    await pickDate("Start time", "20:30");
    await pressControl("switch", "Repeat weekly");
    await fillField("Number of dates", "3");
    await pressControl("checkbox", "Indie");
    await fillField("Fee offered", "275,50");
    await pressButton("Publish weekly slots");

    await screen.findAllByText("8:30 PM · $275.50");
    const startTimes = (await listSlots()).map((slot) => slot.startsAtLocal);
    expect(startTimes).toEqual(dates.map((date) => `${date}T20:30:00`));
  });

  test("is told why a time that a clock change skips is refused", async () => {
    await renderApp({ token: owner.token, path: `venues/${venue.id}/slot-editor` });
    await pickDate("Date", "2037-03-08");
    await pickDate("Start time", "02:30");
    await pressControl("checkbox", "Indie");
    await fillField("Fee offered", "350");

    await pressButton("Publish slot");

    expect(await screen.findByText(/clocks go forward and skip 2:30/)).toBeOnTheScreen();
  });

  test("edits the note of a slot whose terms are frozen", async () => {
    await openSlotWithApplication();
    await pressButton("Slot options");
    await pressButton("Edit slot");

    await fillField("Note for bands", "Load-in at six.");
    expect(screen.getByRole("button", { name: "Date" })).toBeDisabled();
    await pressButton("Save changes");

    await screen.findByText("Slot saved");
    expect(await listSlots()).toMatchObject([{ note: "Load-in at six." }]);
  });

  test("duplicates a slot for another date", async () => {
    await openSlotWithApplication();
    await pressButton("Slot options");
    await pressButton("Duplicate for another date");

    await pickDate("Date", getFutureDate(40));
    await pressButton("Publish slot");

    await screen.findByText(/^Published/);
    expect(await listSlots()).toMatchObject([{ feeOffered: "350.00" }, { feeOffered: "350.00" }]);
  });

  test("withdraws a slot and reopens its date", async () => {
    await openSlotWithApplication();
    await pressButton("Slot options");
    await pressButton("Withdraw slot");
    await pressButton("Withdraw");

    await pressButton("Reopen this date");

    expect(await screen.findByText("No applications yet")).toBeOnTheScreen();
  });

  test("shortlists an application", async () => {
    await openSlotWithApplication();
    await pressButton(/Paper Lanterns/);

    await pressButton("Shortlist");

    expect(await screen.findByText("Shortlisted")).toBeOnTheScreen();
  });

  test("rejects an application", async () => {
    await openSlotWithApplication();
    await pressButton(/Paper Lanterns/);

    await pressButton("Reject");
    await pressButton("Reject application");

    expect(await screen.findByText("Rejected")).toBeOnTheScreen();
  });
});
